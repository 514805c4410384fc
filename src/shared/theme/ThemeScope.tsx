import { createContext, use, type ReactNode } from 'react';

import { palettes, type Colors, type ColorScheme } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

/** Sets the color scheme of everything inside, such as the always-dark viewer. */
export function ThemeScope({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
