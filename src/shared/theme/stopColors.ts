import { getContrastRatio } from './colorMath';
import { palettes } from './tokens';

// Neighbors differ in hue and lightness. Orange and red are reserved for the accent and danger.
const STOP_COLORS = [
  '#2563EB',
  '#0B8479',
  '#7C3AED',
  '#D9A006',
  '#C0268F',
  '#65B30D',
  '#0B79B0',
  '#A0622D',
  '#A78BFA',
  '#15803D',
  '#F472B6',
  '#4F46E5',
  '#2DD4BF',
  '#9C27B0',
  '#C5C92B',
  '#38BDF8',
  '#6B7A14',
  '#E0A3F5',
  '#5B6B82',
  '#6EDC8C',
];

/** The color of a stop, counted from 1. Larger numbers wrap around. */
export function getStopColor(stop: number): string {
  return STOP_COLORS[(stop - 1) % STOP_COLORS.length];
}

/** The text color with the higher contrast on `backgroundColor`. */
export function getTextColorOn(backgroundColor: string): string {
  const { text, onInverse } = palettes.light;
  return getContrastRatio(text, backgroundColor) > getContrastRatio(onInverse, backgroundColor)
    ? text
    : onInverse;
}
