const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceSubtle: '#F1F5F9',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  surfaceInverse: '#111827',
  border: '#E2E8F0',
  /** Outlines of controls and drawings. */
  outline: '#CBD5E1',
  text: '#111827',
  textSecondary: '#5B6B82',
  onInverse: '#FFFFFF',
  accentFill: '#FF6A00',
  onAccent: '#111827',
  accent: '#C2410C',
  accentSurface: '#FFF7F0',
  success: '#047857',
  successSurface: '#ECFDF5',
  warning: '#B45309',
  warningSurface: '#FFFBEB',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  successFill: '#059669',
  warningFill: '#F59E0B',
  dangerFill: '#DC2626',
  secondaryFill: '#0D9488',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(11, 15, 25, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.18)',
  vehicleCab: '#334155',
  vehicleBody: '#CBD5E1',
  vehicleChassis: '#64748B',
  vehicleGlass: '#A8B6C9',
  vehicleTire: '#111827',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

const darkColors: Colors = {
  background: '#0B0F19',
  surface: '#111827',
  surfaceSubtle: '#1F2937',
  surfaceRaised: '#374151',
  surfaceInverse: '#F8FAFC',
  border: '#282F3C',
  outline: '#475569',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  onInverse: '#111827',
  accentFill: '#FF6A00',
  onAccent: '#111827',
  accent: '#FF8A3D',
  accentSurface: '#2A1C17',
  success: '#34D399',
  successSurface: '#0E2B28',
  warning: '#FBBF24',
  warningSurface: '#2B2414',
  danger: '#F87171',
  dangerSurface: '#2F181E',
  successFill: '#34D399',
  warningFill: '#FBBF24',
  dangerFill: '#F87171',
  secondaryFill: '#2DD4BF',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  vehicleCab: '#CBD5E1',
  vehicleBody: '#475569',
  vehicleChassis: '#64748B',
  vehicleGlass: '#1F2937',
  vehicleTire: '#030712',
};

export type ColorScheme = 'light' | 'dark';

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radii = { tag: 8, control: 12, card: 16, summary: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, icon: 20, maxContentWidth: 680 } as const;

export const durationsMs = { fast: 120, normal: 200, slow: 260 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, letterSpacing: -0.6, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 30, letterSpacing: -0.3, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 26, letterSpacing: -0.2, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: -0.1, fontFamily: fontFamilies.regular },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof typography;
