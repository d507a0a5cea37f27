import { readdirSync } from 'node:fs';
import { scoreCases, type Judged } from '../test/listScore';

const FOLDER = 'test/fixtures/lists';

const given = process.argv.slice(2);
const bundled = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.jsonl'))
  .map((name) => `${FOLDER}/${name}`);

function share(cases: Judged[], verdict: Judged['verdict']): string {
  const count = cases.filter((judged) => judged.verdict === verdict).length;
  return `${verdict} ${count} of ${cases.length} (${((100 * count) / cases.length).toFixed(1)}%)`;
}

for (const path of given.length > 0 ? given : bundled) {
  const cases = scoreCases(path);
  console.log(`${path}: ${share(cases, 'read')}, ${share(cases, 'wrong')}`);
  for (const { id, verdict, expected, found } of cases) {
    if (verdict === 'read') continue;
    console.log(`  ${verdict}: ${id}: ${JSON.stringify(found)}, not ${JSON.stringify(expected)}`);
  }
}
