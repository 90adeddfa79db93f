import path from 'node:path';

import {defineConfig, transformWithOxc} from 'vite';

// Third-party packages ship their browser implementation as `.web.js`.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules|\.vite/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

export default defineConfig(({mode}) => ({
  root: 'dev',
  cacheDir: '../build/.vite',
  plugins: [jsxInJsPlugin],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // jsxInJsPlugin adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [path.resolve('dev/index.html'), path.resolve('dev/phone.html')],
    },
  },
}));
