import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import tsconfig from '../tsconfig.json' with {type: 'json'};

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
// The libraries ship `.web` files; the project has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx', '.ttf': 'empty'} as const;

const pathAliases = Object.entries(tsconfig.compilerOptions.paths).map(
  ([pattern, [target]]) => ({
    find: pattern.replace('/*', ''),
    replacement: path.join(PROJECT_DIRECTORY, target.replace('/*', '')),
  }),
);

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (
      id.includes('node_modules') ||
      !/\.tsx?$/.test(id) ||
      !code.includes('react-native-reanimated')
    ) {
      return null;
    }
    return transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
  plugins: [workletsPlugin, react()],
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...pathAliases,
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, '.cache/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
}));
