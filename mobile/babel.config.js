module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin leaves out the components that are not used. Jest loads screens with `require`.
  plugins: api.env('test') ? ['dynamic-import-node'] : ['react-native-paper/babel'],
});
