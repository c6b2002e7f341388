import { z } from 'zod';

/** The action that needs an account. */
export type SignInReason = 'share' | 'join' | 'report' | 'sync';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address')
    // The server has the full rules; this catches slips without refusing unusual addresses.
    .regex(
      /^[^\s@]+@[^\s@,.]+(\.[^\s@,.]+)+$/,
      'Enter an address like you@example.com',
    ),
});

/** Finds a complete code in pasted text, such as a sentence from the email. */
export function findSignInCode(text: string): string | null {
  const match = text.match(/\b(\d{3})[\s-]?(\d{3})\b/);
  return match ? `${match[1]}${match[2]}` : null;
}

/**
 * Returns a complete code, or else the digits typed so far. Paste and autofill
 * append to `previousCode`, and a complete code that they insert replaces it.
 */
export function extractSignInCode(text: string, previousCode = ''): string {
  return (
    findSignInCode(text.slice(previousCode.length)) ??
    text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
