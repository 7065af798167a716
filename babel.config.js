module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Metro implements `import()`; Jest runs CommonJS and does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
