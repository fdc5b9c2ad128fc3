import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  logLevel: 'warn',
  build: { chunkSizeWarningLimit: 1000 },
});
