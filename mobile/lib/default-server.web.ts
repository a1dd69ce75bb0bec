export function defaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin
}
