import { writeFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { closePrintBrowser, printPdf } from '../../dev/printPdf.js';

const [outputPath] = process.argv.slice(2);
await writeFile(outputPath, await printPdf(await json(process.stdin)));
await closePrintBrowser();
