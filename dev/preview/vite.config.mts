import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const ROOT_DIRECTORY = import.meta.dirname;
const BUILD_DIRECTORY = resolve(ROOT_DIRECTORY, '../../build');
const PAGES = ['index.html', 'phone.html', 'wearable.html', 'stories.html'];

// Libraries ship their browser implementations as `.web.*` files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

const workletsPlugin = createWorkletsPlugin(
  resolve(BUILD_DIRECTORY, 'worklets'),
);

export default defineConfig(({ command }) => ({
  root: ROOT_DIRECTORY,
  cacheDir: resolve(BUILD_DIRECTORY, 'vite'),
  appType: 'mpa',
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: PAGES,
    // Each icon or function is an entry point, and a new entry point would rebundle every dependency.
    exclude: ['lucide-react-native', 'date-fns'],
    include: ['react-native-svg'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
      plugins: [workletsPlugin],
    },
  },
  // Tests and screenshots use a build, which loads and renders several times faster than the dev server's modules.
  build: {
    outDir: resolve(BUILD_DIRECTORY, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: PAGES.map(page => resolve(ROOT_DIRECTORY, page)),
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false },
      // The pages import the device emulation for its side effects, which must run before the app's modules.
      output: { strictExecutionOrder: true },
      onLog: (level, log, handleLog) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || handleLog(level, log),
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
}));
