import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { extract } from 'tar';
import createBzip2Decoder from 'unbzip2-stream';
import { downloadSource } from './downloadSource.js';
import { createMoonshineTokens } from './moonshine/tokens.js';

async function verifyChecksum(filePath, expected) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  const actual = hash.digest('hex');
  if (actual !== expected) {
    throw new Error(`SHA-256 of ${path.basename(filePath)} is ${actual}, expected ${expected}`);
  }
}

/** Extracts the model's files, without the directories that they have in the archive. */
async function extractArchive(model, archivePath, outputDirectory) {
  const patterns = Object.values(model.files);
  const extractor = extract({
    cwd: outputDirectory,
    strict: true,
    filter: (entryPath) =>
      patterns.some((pattern) => pattern.test(`${model.id}/${path.basename(entryPath)}`)),
    onReadEntry: (entry) => {
      entry.path = path.basename(entry.path);
    },
  });
  const decoders = archivePath.endsWith('.bz2') ? [createBzip2Decoder()] : [];
  await pipeline(createReadStream(archivePath), ...decoders, extractor);
}

async function unpackSource(model, sourcePath, outputDirectory) {
  if (sourcePath.endsWith('.onnx')) {
    await copyFile(sourcePath, path.join(outputDirectory, model.source.fileName));
  } else {
    await extractArchive(model, sourcePath, outputDirectory);
  }
  if (model.architecture === 'moonshine') {
    await writeFile(path.join(outputDirectory, 'tokens.txt'), createMoonshineTokens());
  }
}

/**
 * Puts the model's files into `modelDirectory/<id>`, from an archive copied there or a download.
 * The directory appears by one rename after the checksum passed, so it is whole or absent.
 */
export async function fetchModel(model, { modelDirectory, releaseUrl, onProgress }) {
  const stagingDirectory = path.resolve(modelDirectory, `.${model.id}.partial`);
  const unpackedDirectory = path.join(stagingDirectory, 'files');
  const targetDirectory = path.join(modelDirectory, model.id);
  const copiedPath = path.join(modelDirectory, model.source.fileName);

  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(unpackedDirectory, { recursive: true });
  try {
    const sourcePath = existsSync(copiedPath)
      ? copiedPath
      : await downloadSource(model.source, stagingDirectory, { releaseUrl, onProgress });
    onProgress({ step: 'unpacking' });
    await verifyChecksum(sourcePath, model.source.sha256);
    await unpackSource(model, sourcePath, unpackedDirectory);
    await rm(targetDirectory, { recursive: true, force: true });
    await rename(unpackedDirectory, targetDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
