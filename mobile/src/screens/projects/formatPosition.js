/** Returns the coordinates to about a metre, or null without a position. */
export function formatPosition({ lat, lng }) {
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
