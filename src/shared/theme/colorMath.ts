// Colors are #RRGGBB strings.

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Moves `color` toward white for a `ratio` in (0, 1], and toward black for one in [-1, 0). */
export function shadeColor(color: string, ratio: number): string {
  const target = ratio > 0 ? 255 : 0;
  const channels = parseChannels(color).map((value) =>
    Math.round(value + (target - value) * Math.abs(ratio)),
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
