module.exports = {
  presets: ['babel-preset-expo'],
  // Loads only the Paper components that the app imports.
  plugins: ['react-native-paper/babel'],
};
