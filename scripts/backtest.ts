import { readFileSync } from 'node:fs';

import { parseCycleSequences } from './backtest-csv';
import { computeBacktestMetrics } from './backtest-metrics';

const USAGE = `Usage: npm run backtest -- FILE
FILE is a CSV with the columns person_id, cycle_number and cycle_length.`;

/** Returns the exit code. */
function runBacktest([filePath, ...extraArguments]: string[]): number {
  if (!filePath || extraArguments.length > 0) {
    console.error(USAGE);
    return 2;
  }

  try {
    const sequences = parseCycleSequences(readFileSync(filePath, 'utf8'));
    console.log(JSON.stringify(computeBacktestMetrics(sequences)));
    return 0;
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`Cannot backtest ${filePath}: ${message}`);
    return 1;
  }
}

process.exitCode = runBacktest(process.argv.slice(2));
