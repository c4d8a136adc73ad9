import { clampNumber } from '../../core/clampNumber.js';

/** Returns the largest size with the proportions of `picture` that leaves `margin` inside `area`. */
export function fitPicture(picture, area, margin = 0) {
  const scale = Math.min(
    (area.width - 2 * margin) / picture.width,
    (area.height - 2 * margin) / picture.height,
  );
  return { width: picture.width * scale, height: picture.height * scale };
}

export const clampFraction = (value) => clampNumber(value, 0, 1);
