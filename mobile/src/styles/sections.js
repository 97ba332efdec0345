/** The icon and tone of each of Home's sections, wherever it is shown. */
export const SECTION_LOOKS = {
  permit: { icon: 'passport', tone: 'info' },
  connect: { icon: 'sim', tone: 'success' },
  ride: { icon: 'taxi', tone: 'warning' },
  transit: { icon: 'subway-variant', tone: 'success' },
  stay: { icon: 'bed', tone: 'info' },
  health: { icon: 'hospital-box', tone: 'danger' },
  shop: { icon: 'shopping', tone: 'warning' },
  transact: { icon: 'cash-multiple', tone: 'success' },
  relax: { icon: 'beach', tone: 'info' },
  eat: { icon: 'silverware-fork-knife', tone: 'info' },
  enjoy: { icon: 'ferris-wheel', tone: 'warning' },
  discover: { icon: 'bank', tone: 'success' },
  official: { icon: 'bullhorn', tone: 'warning' },
  embassy: { icon: 'flag', tone: 'info' },
};
