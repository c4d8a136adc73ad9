/** Omits the default scheme "https://". "http://" stays visible. */
export function formatServerUrl(serverUrl) {
  return serverUrl?.replace(/^https:\/\//, '') ?? '';
}
