import { useText } from '../text/TextProvider';
import { Notice } from './Notice';
import { Progress } from './Progress';
import type { Task } from './useTask';

/** A long task's progress while it runs, and its message if it fails. */
export function TaskStatus({ task: { busy, percent, failure } }: { task: Task }) {
  const { common } = useText();
  return busy ? (
    <Progress label={common.working} percent={percent} />
  ) : (
    <Notice message={failure} />
  );
}
