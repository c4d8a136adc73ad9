/** Leaves out "https://", which goes without saying. "http://" stays visible. */
export function formatServerUrl(serverUrl) {
  return serverUrl?.replace(/^https:\/\//, '') ?? '';
}
