import type { ColorToken } from './tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** The foreground and soft background colours of each semantic tone. */
export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<Tone, { foreground: ColorToken; background: ColorToken }>;
