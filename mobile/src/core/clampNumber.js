export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
