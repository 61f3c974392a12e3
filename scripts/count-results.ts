// Adds up the reports of the three test runners in one line.
import { existsSync, readFileSync } from 'node:fs';

interface RunnerReport {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

let passed = 0;
let failed = 0;
for (const runner of ['api', 'screens', 'browser']) {
  const file = `.cache/results/${runner}.json`;
  if (!existsSync(file)) continue;
  const report = JSON.parse(readFileSync(file, 'utf8')) as RunnerReport;
  passed += report.numPassedTests ?? report.stats?.expected ?? 0;
  failed += report.numFailedTests ?? report.stats?.unexpected ?? 0;
}
console.log(`${passed} passed, ${failed} failed`);
