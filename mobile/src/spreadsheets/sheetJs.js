// The mini build reads and writes .xlsx at a third of the full build's size, and needs no Node API.
export { default as SheetJs } from '@e965/xlsx/dist/xlsx.mini.min.js';
