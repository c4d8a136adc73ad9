import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const testDirectory = path.join(import.meta.dirname, 'acceptance');
const fileNames = readdirSync(testDirectory).filter((name) => name.endsWith('.test.jsx'));
const findFileNames = (prefix) => fileNames.filter((name) => name.startsWith(prefix));

const prefixes = process.argv.slice(2);
const unknownPrefix = prefixes.find((prefix) => findFileNames(prefix).length === 0);
if (unknownPrefix) {
  console.error(`No test starts with "${unknownPrefix}". Available: ${fileNames.join(', ')}.`);
  process.exit(1);
}

const selectedNames = prefixes.length > 0 ? prefixes.flatMap(findFileNames) : fileNames;
const jestArguments = [
  createRequire(import.meta.url).resolve('jest/bin/jest'),
  `--config=${path.join(import.meta.dirname, 'jest.config.cjs')}`,
  '--verbose',
  '--runTestsByPath',
  ...selectedNames.map((name) => path.join(testDirectory, name)),
];
const { status } = spawnSync(process.execPath, jestArguments, { stdio: 'inherit' });
process.exit(status ?? 1);
