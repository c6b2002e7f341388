import { classifyError } from '../../api/errors';
import { formatCount } from '../../domain/formatting';

const MESSAGES_BY_ERROR_CODE: Partial<Record<string, string>> = {
  invalid_code: "That code isn't right. Try again.",
  code_expired: 'That code has expired. Get a new one.',
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  validation_failed: "We can't send to that address. Check it and try again.",
};

export function describeSignInError(error: unknown): string {
  const { kind, errorCode = '', retryAfterS } = classifyError(error);
  if (kind === 'network') {
    return 'Needs connection';
  }
  if (kind === 'rateLimited') {
    const waitText = retryAfterS
      ? formatCount(Math.ceil(retryAfterS / 60), 'minute')
      : 'a few minutes';
    return `Too many tries. Try again in ${waitText}.`;
  }
  return (
    MESSAGES_BY_ERROR_CODE[errorCode] ?? "Couldn't sign you in. Try again."
  );
}
