const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated when first used, so start-up pays only for the list.
config.transformer.getTransformOptions = () => Promise.resolve({ transform: { experimentalImportSupport: true, inlineRequires: true } });

// The preview's copy of the watch's typeface.
config.resolver.assetExts.push('woff2');

// Paper always requires a 1.3 MB icon font of its own. It gets the app's one family instead.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Ionicons' : name, platform);

module.exports = config;
