import { Appearance } from 'react-native';
import palettes from './colours.json';

export const phoneScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** Style sheets are made once, so the scheme is that of the launch. background/colourScheme.js follows a change. */
export const scheme = phoneScheme();

/**
 * `primary` is a blue ground, written on in `onPrimary`; `accent` is the blue to write in, on the page or a card.
 * A tone is `{solid, tint, text}`: `text` is the shade to write in, on `tint` or on a card.
 */
export const { colours, tones, map: mapColours } = palettes[scheme];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { control: 8, card: 12, tile: 16, hero: 24, round: 999 };
export const size = {
  touch: 44,
  button: 48,
  stripe: 4,
  iconSmall: 16,
  icon: 24,
  iconLarge: 32,
  tabBar: 60,
  phone: 480,
  sidebar: 256,
  column: 640,
  wide: 900,
  spread: 1120,
};
export const shadow = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  raised: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.25)' },
};

const style = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight, letterSpacing: 0 });

export const type = {
  hero: style(28, 36, '700'),
  title: style(24, 32, '700'),
  section: style(20, 28, '700'),
  heading: style(18, 26, '600'),
  strong: style(16, 24, '600'),
  body: style(16, 24, '400'),
  label: style(14, 20, '600'),
  small: style(14, 20, '400'),
  caption: style(12, 18, '500'),
};
