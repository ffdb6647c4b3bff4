import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import {
  darkTheme,
  lightTheme,
  mapColors,
  shadows,
} from '../src/theme/tokens.ts';

const ROOT_DIRECTORY = import.meta.dirname;

function declareVariables(
  prefix: string,
  values: Record<string, string>,
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}-${name}:${value};`)
    .join('');
}

/** Gives the pages the app's tokens as CSS variables, such as `--color-card`. */
const themePlugin: Plugin = {
  name: 'dapple-theme',
  transformIndexHtml: () => [
    {
      tag: 'style',
      injectTo: 'head',
      children: [
        `:root{${declareVariables('color', lightTheme.colors)}${declareVariables('map', mapColors)}${declareVariables('shadow', shadows)}}`,
        `@media (prefers-color-scheme:dark){:root{${declareVariables('color', darkTheme.colors)}}}`,
      ].join(''),
    },
  ],
};

export default defineConfig({
  root: ROOT_DIRECTORY,
  publicDir: false,
  plugins: [themePlugin],
  build: {
    // The server embeds this directory when it is compiled.
    outDir: resolve(ROOT_DIRECTORY, '../server/internal/pages/static/dist'),
    emptyOutDir: true,
    // The content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: ['watch.html', 'sign-in.html'].map(page =>
        resolve(ROOT_DIRECTORY, page),
      ),
    },
  },
});
