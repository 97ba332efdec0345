/** In the tab bar's order. */
export const TAB_NAMES = ['Home', 'Plan', 'Permit', 'Profile'];

/** Sections with a screen of their own. The rest are lists of places. */
const OWN_SCREENS = {
  permit: 'Permit',
  connect: 'Connect',
  ride: 'Ride',
  transit: 'Transit',
  health: 'Emergency',
  official: 'Updates',
  embassy: 'Embassy',
};

/** Opens a screen from any other, be it a tab or stacked over them. */
export const openScreen = (navigation, screen, params) =>
  TAB_NAMES.includes(screen)
    ? navigation.navigate('Tabs', { screen, params }, { pop: true })
    : navigation.navigate(screen, params);

/** Opens what one of Home's tiles stands for. */
export const openSection = (navigation, section) =>
  OWN_SCREENS[section] ? openScreen(navigation, OWN_SCREENS[section]) : openScreen(navigation, 'Places', { section });
