import { buffer } from 'node:stream/consumers';
import { readPdfPages } from './pdfPages.js';

process.send(await readPdfPages(await buffer(process.stdin)));
