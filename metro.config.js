const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// @hookform/resolvers loads react-hook-form with require(), which would bundle
// its CommonJS build beside the ES module build that the app imports.
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    moduleName === 'react-hook-form'
      ? {...context, isESMImport: true}
      : context,
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
