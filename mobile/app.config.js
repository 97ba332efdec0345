const { colours } = require('./src/styles/theme/colours.json');

module.exports = {
  name: 'Visitor Companion',
  slug: 'visitor-companion',
  scheme: 'visitorcompanion',
  version: require('./package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { supportsTablet: true },
  android: {
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colours.primary },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colours.primary }]],
};
