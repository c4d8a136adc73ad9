import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { getFixturePath, MEETING_PATH, MEETING_SCRIPT } from '../support/audioFixtures.js';

const COMMAND_PATH = fileURLToPath(new URL('../../cli/minutes.js', import.meta.url));

async function runMinutesCommand(...commandArguments) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    COMMAND_PATH,
    ...commandArguments,
  ]);
  return JSON.parse(stdout);
}

test('"tomorrow" in a recording counts from the day of --held-at in its own offset', async () => {
  const { openItems } = await runMinutesCommand(
    MEETING_PATH,
    '--held-at',
    '2026-03-10T08:00+13:00',
  );
  expect(openItems.map(({ dueDate }) => dueDate)).toContain('2026-03-11');
});

test('a meeting file gives one transcript entry for each turn', async () => {
  const { transcript } = await runMinutesCommand(getFixturePath('site-meeting.json'));
  expect(transcript).toHaveLength(MEETING_SCRIPT.turns.length);
});

test.each([
  ['Usage', []],
  ['There is no file', ['missing.wav']],
  ['must be en or de', [MEETING_PATH, '--language', 'fr']],
  ['must be an ISO time', [MEETING_PATH, '--held-at', '10.03.2026']],
  ['no audio that can be read', [COMMAND_PATH]],
])('fails with "%s"', async (message, commandArguments) => {
  await expect(runMinutesCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
