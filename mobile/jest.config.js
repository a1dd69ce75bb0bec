const path = require('node:path')

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const { watchPlugins: _none, ...options } = preset
  const scripts = '\\.[jt]sx?$'
  return {
    ...options,
    displayName: platform,
    transform: {
      ...preset.transform,
      [scripts]: [
        'babel-jest',
        { ...preset.transform[scripts][1], presets: ['babel-preset-expo'] },
      ],
    },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/no-styles.js',
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so the real server is reached through Node.
      '^axios$': path.join(
        path.dirname(require.resolve('axios/package.json')),
        'dist/node/axios.cjs',
      ),
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  }
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/start-server.js',
  globalTeardown: '<rootDir>/testing/stop-server.js',
  testTimeout: 240_000,
  maxWorkers: 2,
}
