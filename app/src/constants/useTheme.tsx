import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { TEXT_SCALE } from './textScale';
import { BREAKPOINTS, PALETTES } from './tokens';

const LARGE_TEXT_FROM = 1.3;

const ThemeContext = createContext({
  colours: PALETTES.light,
  dark: false,
  /** Tabs become a rail, and sheets become dialogs. */
  wide: false,
  /** There is room for the transcript beside the note. */
  twoPanes: false,
  /** What sits side by side should stack. */
  largeText: false,
});

interface Props {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props) {
  const system = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const largeText = fontScale * TEXT_SCALE >= LARGE_TEXT_FROM;
  const wide = width >= BREAKPOINTS.rail;
  const twoPanes = width >= BREAKPOINTS.twoPanes && !largeText;

  const theme = useMemo(() => {
    const colours = dark ? PALETTES.dark : PALETTES.light;
    return { colours, dark, wide, twoPanes, largeText };
  }, [dark, wide, twoPanes, largeText]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
