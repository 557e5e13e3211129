import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {darkColors, lightColors, type Colors} from './colors';
import {fonts} from './typography';

export * from './colors';
export * from './metrics';
export * from './typography';

const createTheme = (
  paperTheme: MD3Theme,
  navigationTheme: Theme,
  colors: Colors,
) => ({
  ...paperTheme,
  colors: {...paperTheme.colors, ...colors},
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0},
  }),
  navigation: {
    ...navigationTheme,
    colors: {...navigationTheme.colors, background: colors.background},
  },
});

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);

export const useColors = (): Colors => useTheme<typeof lightTheme>().colors;
