module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper's imports to single files, so unused components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
