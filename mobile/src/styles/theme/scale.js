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
  wide: 900,
};
export const shadow = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  raised: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.25)' },
};
