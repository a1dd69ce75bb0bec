import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Textile ERP',
  slug: 'textile-erp',
  version: '0.2.0',
  scheme: 'textile-erp',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    supportsTablet: true,
    bundleIdentifier: 'com.textileerp.app',
    infoPlist: {
      NSLocalNetworkUsageDescription: "To reach your firm's server on the office network.",
    },
  },
  android: {
    package: 'com.textileerp.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundImage: './assets/icon.png' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-font',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    [
      'expo-build-properties',
      {
        // A server on the office network has no certificate, and Android refuses plain HTTP by default.
        android: { usesCleartextTraffic: true },
        // Without scenes, a build made with Xcode 27 stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  // Only the web build that the server ships lives under a path.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
}

export default config
