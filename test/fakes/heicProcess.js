// Converts the HEIC file on standard input to a JPEG. libheif does not load under Expo's TextDecoder.
import { buffer } from 'node:stream/consumers';
import { convertHeic } from '../../dev/convertHeic.js';

process.stdout.write(await convertHeic(await buffer(process.stdin)));
