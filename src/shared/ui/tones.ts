import type { ColorToken } from '../theme';

/** The colors of each status: for text, for the surface behind it, and for bars and rings. */
export const TONES = {
  neutral: { text: 'textSecondary', surface: 'surfaceSubtle', fill: 'textSecondary' },
  accent: { text: 'accent', surface: 'accentSurface', fill: 'accentFill' },
  success: { text: 'success', surface: 'successSurface', fill: 'successFill' },
  warning: { text: 'warning', surface: 'warningSurface', fill: 'warningFill' },
  danger: { text: 'danger', surface: 'dangerSurface', fill: 'dangerFill' },
} satisfies Record<string, Record<string, ColorToken>>;

export type Tone = keyof typeof TONES;
