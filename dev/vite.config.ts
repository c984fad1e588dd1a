import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { pdfPlugin } from './server/pdfPlugin.ts';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:4000';

// React Native libraries keep their browser code in `.web.*` files, and publish JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  plugins: [react(), pdfPlugin],
  cacheDir: `../node_modules/.vite/${port}`,
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes } },
  server: {
    port,
    strictPort: true,
    proxy: {
      '/api': { target: apiUrl, changeOrigin: true, rewrite: path => path.replace(/^\/api/, '') },
    },
  },
  preview: { port },
}));
