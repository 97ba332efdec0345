// The theme, as Paper and React Navigation want it.
import { DefaultTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
// Paper's Babel plugin does not know the name MD3LightTheme, and would bring in every component for it.
import { configureFonts, DefaultTheme as PaperDefaults } from 'react-native-paper';
import { colours, radius, scheme, tones } from './index';

const surfaces = Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colours.card]));

export const paperTheme = {
  ...PaperDefaults,
  roundness: radius.control,
  // Letter spacing breaks the joins of Arabic script.
  fonts: configureFonts({ config: { letterSpacing: 0, ...(Platform.OS === 'web' && { fontFamily: 'System' }) } }),
  colors: {
    ...PaperDefaults.colors,
    primary: colours.accent,
    onPrimary: colours.card,
    primaryContainer: tones.info.tint,
    onPrimaryContainer: tones.info.text,
    secondary: colours.accent,
    secondaryContainer: tones.info.tint,
    onSecondaryContainer: tones.info.text,
    background: colours.page,
    onBackground: colours.text,
    surface: colours.card,
    onSurface: colours.text,
    surfaceVariant: colours.muted,
    onSurfaceVariant: colours.textSoft,
    outline: colours.outline,
    outlineVariant: colours.line,
    onSurfaceDisabled: colours.outline,
    surfaceDisabled: colours.muted,
    error: colours.error,
    inverseSurface: colours.text,
    inverseOnSurface: colours.card,
    inversePrimary: tones.info.tint,
    backdrop: colours.scrim,
    elevation: { level0: 'transparent', ...surfaces },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    ...DefaultTheme.colors,
    primary: colours.accent,
    background: colours.page,
    card: colours.card,
    text: colours.text,
    border: colours.line,
  },
};
