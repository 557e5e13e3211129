import Config from 'react-native-config';

/** Returns the build's `API_URL`. Only a debug build may use plain HTTP. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL?.trim() ?? '';
  const prefixes = __DEV__ ? ['https://', 'http://'] : ['https://'];
  if (!prefixes.some(prefix => apiUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL must start with ${prefixes.join(' or ')}, got "${apiUrl}". Set it in .env and rebuild the app.`,
    );
  }
  // iOS sends an explicit default port in a WebSocket's Host header but not in
  // its Origin header, and the server requires the two to match.
  return apiUrl
    .replace(/^(https:\/\/[^/]+):443(?=\/|$)/, '$1')
    .replace(/\/+$/, '');
}
