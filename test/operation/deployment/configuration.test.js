import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

test.for([
  { filePath: 'deploy/Caddyfile', command: ['caddy', 'adapt', '--config'] },
  { filePath: 'deploy/chalkline-api.service', command: ['systemd-analyze', 'verify'] },
  { filePath: 'deploy/chalkline-worker.service', command: ['systemd-analyze', 'verify'] },
])('$filePath is valid', ({ filePath, command: [executable, ...commandArguments] }, { skip }) => {
  const { error, status, stderr } = spawnSync(executable, [...commandArguments, filePath]);
  skip(error?.code === 'ENOENT', `${executable} is not on PATH`);
  expect(status, String(stderr)).toBe(0);
});
