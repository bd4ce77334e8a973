import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const here = path => fileURLToPath(new URL(path, import.meta.url));

// Comes after rnw(), whose own alias for react-native would match first.
const browserShims = {
  name: 'browser-shims',
  config: () => ({
    define: {global: 'globalThis'},
    resolve: {
      alias: [
        {
          find: 'react-native/Libraries/Image/AssetRegistry',
          replacement: 'react-native-web/dist/modules/AssetRegistry',
        },
      ],
    },
  }),
};

export default defineConfig({
  root: here('.'),
  base: './',
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    browserShims,
  ],
  optimizeDeps: {
    entries: ['index.html', '../src/**/*.worker.js'],
    exclude: ['@sqlite.org/sqlite-wasm'],
  },
  worker: {format: 'es'},
  server: {host: '127.0.0.1', fs: {allow: [here('..')]}},
  build: {
    outDir: here('../dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
