export * from './diary.js';
export * from './general.js';
export * from './inspection.js';
export { writeFigures } from './writeFigures.js';
export * from './trades.js';
