import { expect, test } from 'vitest';
import { createFileName } from '../src/fileNames.js';

test('a file name holds no path', () => {
  expect(createFileName(['../North\\South', null, 'List?'], 'pdf')).toBe('North South - List.pdf');
});

test('a long name fits a file system', () => {
  const fileName = createFileName(['Ä'.repeat(120), '2026-03-10'], 'pdf');

  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
});

test('a long name keeps its short parts', () => {
  const fileName = createFileName(['Ä'.repeat(120), '2026-03-10'], 'pdf');

  expect(fileName).toMatch(/^Ä+ - 2026-03-10\.pdf$/);
});

test('a file name holds no character that java.net.URI rejects', () => {
  expect(createFileName(['Hall [2] | 400 m^2'], 'pdf')).toBe('Hall 2 400 m 2.pdf');
});
