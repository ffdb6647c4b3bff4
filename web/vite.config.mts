import { resolve } from 'node:path';
import { defineConfig } from 'vite';

const ROOT_DIRECTORY = import.meta.dirname;

export default defineConfig({
  root: ROOT_DIRECTORY,
  publicDir: false,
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
