import { transformSync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import workletsManifest from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

function transformWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {
      plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'],
    },
    plugins: ['react-native-worklets/plugin'],
    retainLines: true,
  });
  return result?.code ?? code;
}

/** Runs the Babel plugin that Reanimated needs. It takes most of a build's time, so its output is cached. */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /^[^\0].*\.[jt]sx?(\?|$)/,
        code: /worklet|reanimated|gesture-handler/,
      },
      handler(code, id) {
        const [filename] = id.split('?');
        if (
          /node_modules|\/build\/vite\//.test(filename) &&
          !WORKLET_PACKAGES.test(filename)
        ) {
          return null;
        }
        const cacheKey = [
          workletsManifest.version,
          process.env.NODE_ENV,
          filename,
          code,
        ].join();
        const cachePath = join(
          cacheDirectory,
          createHash('sha256').update(cacheKey).digest('hex'),
        );
        if (!existsSync(cachePath)) {
          writeFileSync(cachePath, transformWorklets(code, filename));
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
