import { createContext, useContext, type ReactNode } from 'react';
import { palettes, type Palette, type ThemeName } from './palettes';

interface Theme {
  name: ThemeName;
  colors: Palette;
}

const themes: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: palettes.dark },
  light: { name: 'light', colors: palettes.light },
};

const ThemeContext = createContext(themes.dark);

interface ThemeProviderProps {
  name: ThemeName;
  children: ReactNode;
}

/** Sets the theme of a subtree; camera screens nest one with `name="dark"`. */
export function ThemeProvider({ name, children }: ThemeProviderProps) {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
