const { getDefaultConfig } = require('expo/metro-config')
const { withNativewind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// A browser runs a module only when it is first used, so Home does not wait for the spreadsheet library.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
})

// The browser's PDF maker.
config.resolver.assetExts.push('wasm')

module.exports = withNativewind(config)
