import { DefaultTheme, useTheme, type Theme } from '@react-navigation/native';
import { darkPalette, lightPalette, SOLID, type Palette } from './palettes';

export * from './measures';
export { SOLID, type Palette, type Tone } from './palettes';

interface AppTheme extends Theme {
  palette: Palette;
  styleSheets: WeakMap<object, unknown>;
}

const themeOf = (palette: Palette): AppTheme => ({
  palette,
  styleSheets: new WeakMap(),
  dark: palette === darkPalette,
  fonts: DefaultTheme.fonts,
  colors: { ...palette, background: palette.page, notification: SOLID.danger },
});

export const THEMES = { light: themeOf(lightPalette), dark: themeOf(darkPalette) };

export const usePalette = (): Palette => (useTheme() as AppTheme).palette;

/** Runs each style factory once for each theme. */
export const useStyles = <Styles>(createStyles: (palette: Palette) => Styles): Styles => {
  const { palette, styleSheets } = useTheme() as AppTheme;
  if (!styleSheets.has(createStyles)) styleSheets.set(createStyles, createStyles(palette));
  return styleSheets.get(createStyles) as Styles;
};
