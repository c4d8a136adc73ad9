// Exports the production bundles, and fails if one holds code from dev/, test/ or the server.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench|backend|engine)\/|\/react-native-web\//;

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'chalkline-bundles-'));

function exportBundles() {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArgs = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformArgs, ...outputArgs], {
    cwd: path.join(import.meta.dirname, '..', 'mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function listBundleSources(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')).sources;
}

function checkBundle(platform) {
  const sources = listBundleSources(platform);
  // This also proves that the paths are relative to the repository, as the pattern assumes.
  if (!sources.includes('/mobile/App.jsx')) {
    throw new Error(`the ${platform} bundle lacks /mobile/App.jsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

try {
  exportBundles();
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
