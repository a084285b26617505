import type { NoteCategory } from '@care/domain/notes/care-note';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

export const spacing = { tiny: 4, small: 8, medium: 16, large: 24, huge: 32 } as const;
export const iconSizes = { small: 16, medium: 24, large: 40 } as const;
export const avatarSizes = { small: 40, large: 88 } as const;
export const BORDER_WIDTH = 1;
export const DOT_SIZE = 6;
export const CORNER_RADIUS = 16;
export const MINIMUM_TARGET_SIZE = 48;

export interface AppTheme extends MD3Theme {
  categoryColors: Record<NoteCategory, string>;
}

const fonts = configureFonts({
  config: {
    headlineMedium: { fontWeight: '700', letterSpacing: -0.5 },
    titleLarge: { fontWeight: '700', fontSize: 20, lineHeight: 26 },
    titleMedium: { fontWeight: '600', fontSize: 17, letterSpacing: 0 },
    labelLarge: { fontWeight: '600', fontSize: 15, letterSpacing: 0 },
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
  },
});

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#1F6F6B',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DCEEEB',
    onPrimaryContainer: '#12504D',
    secondary: '#566362',
    secondaryContainer: '#DCEEEB',
    onSecondaryContainer: '#12504D',
    tertiary: '#8F5F00',
    tertiaryContainer: '#FBEFD5',
    onTertiaryContainer: '#5C3D00',
    error: '#B3261E',
    errorContainer: '#FBE4E1',
    onErrorContainer: '#8C1D18',
    background: '#FAF8F5',
    onBackground: '#1D2929',
    surface: '#FFFFFF',
    onSurface: '#1D2929',
    surfaceVariant: '#F0ECE6',
    onSurfaceVariant: '#566362',
    outline: '#7C8887',
    outlineVariant: '#E6E1DA',
  },
  categoryColors: {
    sleep: '#4B57A8',
    food: '#3D7533',
    mood: '#8F5F00',
    behaviour: '#84479B',
    moment: '#1C6C9C',
  },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#7FD1CB',
    onPrimary: '#00312F',
    primaryContainer: '#21423F',
    onPrimaryContainer: '#B5EBE6',
    secondary: '#A9B6B5',
    secondaryContainer: '#21423F',
    onSecondaryContainer: '#B5EBE6',
    tertiary: '#EFC271',
    tertiaryContainer: '#3D3115',
    onTertiaryContainer: '#F7DDAA',
    error: '#F2B8B5',
    errorContainer: '#4F211E',
    onErrorContainer: '#F9DEDC',
    background: '#141A1A',
    onBackground: '#E6ECEB',
    surface: '#1E2626',
    onSurface: '#E6ECEB',
    surfaceVariant: '#2A3434',
    onSurfaceVariant: '#A9B6B5',
    outline: '#7E8C8B',
    outlineVariant: '#323D3D',
  },
  categoryColors: {
    sleep: '#B4BDF7',
    food: '#A3D499',
    mood: '#EFC271',
    behaviour: '#DBB0EC',
    moment: '#92CDF2',
  },
};

export const BACKDROP_COLOR = '#00000099';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a translucent background for an icon or text in `hexColor`. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}
