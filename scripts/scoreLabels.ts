import { allLabelSets, scoreLabels } from '../test/labelScore';

const share = (count: number, total: number) =>
  `${count} of ${total} (${((100 * count) / total).toFixed(1)}%)`;

const givenPaths = process.argv.slice(2);

for (const path of givenPaths.length > 0 ? givenPaths : allLabelSets()) {
  const { cases, plates, unread, wrong } = scoreLabels(path);
  console.log(path);
  console.log(`  Plates read: ${share(plates.length - unread.length, plates.length)}`);
  console.log(`  Wrong: ${share(wrong.length, cases.length)}`);
  for (const { id, verdicts } of new Set([...unread, ...wrong])) {
    console.log(`  ${id} ${JSON.stringify(verdicts)}`);
  }
}
