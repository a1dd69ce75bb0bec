import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['src/**/*.test.ts', 'packages/client/**/*.test.ts'],
          globalSetup: 'src/testing/global-setup.ts',
        },
      },
    ],
  },
})
