import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

export type Appearance = 'system' | 'light' | 'dark';

function createTheme(colors: Colors, isDark: boolean) {
  return {
    colors,
    isDark,
    shadows: {
      card: { boxShadow: `0 8px 24px ${colors.shadow}` },
      floating: { boxShadow: `0 2px 10px ${colors.shadow}` },
    },
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);
const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
