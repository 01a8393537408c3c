import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const server = `http://127.0.0.1:${process.env.PORT ?? 3001}`;

export default defineConfig(({ command }) => ({
  plugins: [react()],
  base: command === 'build' ? '/portal-assets/' : '/',
  // Inlined fonts would need data: addresses in the content policy.
  build: { assetsInlineLimit: 0 },
  server: { proxy: { '/portal/': server, '/test-checkout/': server } },
}));
