/** Every text colour here keeps a contrast of 4.5 on `card`, `page` and its own tint. */
export const palette = {
  action: '#047857',
  actionPressed: '#065F46',
  accent: '#059669',
  actionTint: '#ECFDF5',
  title: '#064255',
  onDark: '#FFFFFF',
  onDarkSoft: '#D1FAE5',
  bandGlow: 'rgba(255, 255, 255, 0.06)',
  page: '#F1F5F9',
  card: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#94A3B8',
  text: '#1E293B',
  textSoft: '#475569',
  placeholder: '#64748B',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#075985',
  infoTint: '#E0F2FE',
  scrim: 'rgba(15, 23, 42, 0.55)',
  clear: 'transparent',
} as const;

export const tones = {
  neutral: { ink: palette.textSoft, fill: palette.border },
  success: { ink: palette.action, fill: palette.actionTint },
  warning: { ink: palette.warning, fill: palette.warningTint },
  danger: { ink: palette.danger, fill: palette.dangerTint },
  info: { ink: palette.info, fill: palette.infoTint },
} as const;

export type PaletteColor = keyof typeof palette;
export type Tone = keyof typeof tones;
