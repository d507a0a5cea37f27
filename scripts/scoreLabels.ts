import { scoreLabels } from '../test/labelScore';

const { cases, plates, unread, wrong } = scoreLabels(process.argv[2]);
const share = (count: number, total: number) =>
  `${count} of ${total} (${((100 * count) / total).toFixed(1)}%)`;

console.log(`Plates read: ${share(plates.length - unread.length, plates.length)}`);
console.log(`Wrong: ${share(wrong.length, cases.length)}`);
for (const { id, verdicts } of new Set([...unread, ...wrong])) console.log(id, verdicts);
