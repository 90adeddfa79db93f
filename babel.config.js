module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Syntax that asn1js and htmlparser2 use and the preset does not transform.
  plugins: [
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
  ],
  // Metro implements import() itself; Jest needs it as require().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
