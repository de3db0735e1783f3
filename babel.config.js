const {paths} = require('./tsconfig.json').compilerOptions;

const alias = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {plugins: ['react-native-paper/babel']},
    // Jest runs CommonJS, which has no native import().
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
