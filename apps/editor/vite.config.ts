import { defineConfig } from 'vite';

export default defineConfig({
  base: '/editor/',
  build: {
    outDir: '../../dist/editor',
    emptyOutDir: true,
    chunkSizeWarningLimit: 800,
    rolldownOptions: {
      // The libraries' "use client" means nothing without server components.
      onLog: (level, log, report) => void (log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log)),
    },
  },
});
