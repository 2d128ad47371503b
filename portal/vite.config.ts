import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  plugins: [react()],
  // The portal and the phone app share the Mapbox token in the root .env file.
  envDir: '..',
  envPrefix: 'EXPO_PUBLIC_MAPBOX_TOKEN',
  // The server replaces this placeholder with a nonce in each response.
  html: { cspNonce: '__CSP_NONCE__' },
  // Mapbox GL is one chunk of 1.8 MB, which only a trip's map loads.
  build: { chunkSizeWarningLimit: 2000 },
  server: {
    port: 5173,
    strictPort: true,
    // In production the API and the portal have one origin, with the API on every path outside /portal/.
    proxy: { '^/(?!portal|$)': 'http://localhost:3000' },
  },
});
