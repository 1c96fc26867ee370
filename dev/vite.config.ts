import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship their browser code in .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const address = { host: '127.0.0.1', port: Number(process.env.PORT || 5173), strictPort: true };

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // It finds its .wasm file by its own address, which bundling would change.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  build: { chunkSizeWarningLimit: 1500, reportCompressedSize: false },
  server: address,
  preview: address,
}));
