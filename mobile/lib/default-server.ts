import Constants from 'expo-constants'

/** The address given at build time or, under `expo start`, the computer that serves the app. */
export function defaultServerUrl(): string {
  const devHost = Constants.expoConfig?.hostUri?.split(':')[0]
  return process.env.EXPO_PUBLIC_SERVER_URL ?? (devHost ? `http://${devHost}:4000` : '')
}
