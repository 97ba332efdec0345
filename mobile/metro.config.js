const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const own = (file) => ({ type: 'sourceFile', filePath: path.join(__dirname, file) });
const QUERY = require.resolve('@tanstack/react-query/package.json');
const ICON_SUBSET = 'generated/icons.js';

config.resolver.assetExts.push('wasm');

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // Metro takes a target of package.json's `imports` as an exact file, and would miss its `.web.js` twin.
  if (name.startsWith('#') && !context.originModulePath.includes('node_modules'))
    return context.resolveRequest(context, path.join(__dirname, 'src', name.slice(1)), platform);
  // Each of React Query's packages brings its own copy.
  if (name === '@tanstack/query-core')
    return context.resolveRequest({ ...context, originModulePath: QUERY }, name, platform);
  if (platform === 'web' && name === './preprocess' && /react-native-web.*StyleSheet/.test(context.originModulePath)) {
    return own('web/mirroredStyles.js');
  }
  if (platform === 'web' && name === config.transformer.asyncRequireModulePath && !context.dev)
    return own('web/asyncRequire.js');
  // The web build carries only the icons in use. See scripts/subsetIcons.js.
  if (platform === 'web' && name.endsWith('vector-icons/MaterialCommunityIcons') && !context.dev) {
    if (fs.existsSync(path.join(__dirname, ICON_SUBSET))) return own(ICON_SUBSET);
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
