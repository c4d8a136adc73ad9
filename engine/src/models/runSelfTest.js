import { createInferenceClient } from '../inference/client.js';

/** Runs testModel in a process of its own, and rejects if the described model fails. */
export async function runSelfTest(description) {
  const inference = createInferenceClient({ concurrency: 1 });
  try {
    await inference.callFunction('testModel', description);
  } catch (error) {
    const files = Object.values(description.paths).join(', ');
    throw new Error(`self-test of ${files} failed: ${error.message}`, { cause: error });
  } finally {
    await inference.close();
  }
}
