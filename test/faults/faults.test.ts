import fc from 'fast-check';

import { stepSequences } from './arbitraries';
import { runSequence } from './run-sequence';

// A stopped process leaves its health timeouts pending.
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('matches the model through 500 sequences with storage failures and restarts', async () => {
  await fc.assert(fc.asyncProperty(stepSequences, runSequence), { numRuns: 500 });
});
