import { defineConfig } from 'vitest/config';

// Property tests take several seconds each on a loaded 2-core machine.
export default defineConfig({ test: { testTimeout: 120_000 } });
