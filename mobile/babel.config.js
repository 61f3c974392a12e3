module.exports = {
  // zustand reads import.meta, which neither Hermes nor a classic script allows.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Bundles only the parts of Paper that are used.
  plugins: ['react-native-paper/babel'],
};
