const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const own = (file) => ({ type: 'sourceFile', filePath: path.join(__dirname, file) });
const ICON_SUBSET = 'generated/icons.js';

config.resolver.resolveRequest = (context, name, platform) => {
  if (platform === 'web' && name === './preprocess' && /react-native-web.*StyleSheet/.test(context.originModulePath)) {
    return own('web/mirroredStyles.js');
  }
  // The web build carries only the icons in use. See scripts/subsetIcons.js.
  if (platform === 'web' && name.endsWith('vector-icons/MaterialCommunityIcons') && !context.dev) {
    if (fs.existsSync(path.join(__dirname, ICON_SUBSET))) return own(ICON_SUBSET);
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
