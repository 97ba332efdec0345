const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const own = (file) => ({ type: 'sourceFile', filePath: path.join(__dirname, file) });
const QUERY = require.resolve('@tanstack/react-query/package.json');
// What stands in for a module in the release web build. scripts/buildWeb.js generates the subsets.
const FOR_THE_WEB = [
  [(name) => name === config.transformer.asyncRequireModulePath, 'web/asyncRequire.js'],
  [(name) => name.endsWith('vector-icons/MaterialCommunityIcons'), 'generated/icons.js'],
  [(name) => /(^\.|#i18n)\/stringTables$/.test(name), 'generated/strings.js'],
].filter(([, file]) => fs.existsSync(path.join(__dirname, file)));

config.resolver.assetExts.push('wasm');

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const standIn = platform === 'web' && !context.dev && FOR_THE_WEB.find(([matches]) => matches(name));
  if (standIn) return own(standIn[1]);
  // Metro takes a target of package.json's `imports` as an exact file, and would miss its `.web.js` twin.
  if (name.startsWith('#') && !context.originModulePath.includes('node_modules'))
    return context.resolveRequest(context, path.join(__dirname, 'src', name.slice(1)), platform);
  // Each of React Query's packages brings its own copy.
  if (name === '@tanstack/query-core')
    return context.resolveRequest({ ...context, originModulePath: QUERY }, name, platform);
  if (platform === 'web' && name === './preprocess' && /react-native-web.*StyleSheet/.test(context.originModulePath)) {
    return own('web/mirroredStyles.js');
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
