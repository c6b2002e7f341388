import type { ColorName } from './colors';

/** Foreground and background pairs whose contrast is at least 4.5 in both themes. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'neutralTint' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'successText', background: 'successTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'dangerText', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
