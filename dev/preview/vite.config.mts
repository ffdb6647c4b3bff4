import { transformAsync } from '@babel/core';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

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

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

/** Runs the Babel plugin that Reanimated needs, on the files that can contain a worklet. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /^[^\0].*\.[jt]sx?(\?|$)/,
        code: /worklet|reanimated|gesture-handler/,
      },
      async handler(code, id) {
        const [filename] = id.split('?');
        if (
          /node_modules|\/build\/vite\//.test(filename) &&
          !WORKLET_PACKAGES.test(filename)
        ) {
          return null;
        }
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
          retainLines: true,
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig({
  root: ROOT_DIRECTORY,
  cacheDir: resolve(BUILD_DIRECTORY, 'vite'),
  appType: 'mpa',
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: 'true', global: 'globalThis' },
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
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
});
