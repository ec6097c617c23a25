/** The server serves the web app, except under Expo's development server. */
export function serverUrl(): string {
  return (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;
}
