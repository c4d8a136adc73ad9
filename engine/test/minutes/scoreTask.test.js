import { describe, expect, it } from 'vitest';
import { isConfident } from '../../src/minutes/lines/confidence.js';
import { scoreTask } from '../../src/minutes/tasks/scoreTask.js';

// The trained features alone give a confidence of 0.43.
const BORDERLINE_WEIGHTS = { openItems: { bias: -0.3 } };

function isDrafted(quality, spontaneity) {
  const context = { weights: BORDERLINE_WEIGHTS, spontaneity };
  return isConfident({ confidence: scoreTask({ bias: 1 }, quality, context) });
}

describe('a borderline task', () => {
  it('is drafted when its wording is clear', () => {
    expect(isDrafted(0.8, 0)).toBe(true);
  });

  it('stays a suggestion when its wording is unclear', () => {
    expect(isDrafted(0.2, 0)).toBe(false);
  });

  it('stays a suggestion in spontaneous speech', () => {
    expect(isDrafted(0.8, 1)).toBe(false);
  });
});
