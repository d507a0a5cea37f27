import type { Timed } from '../../domain/timing/timing';
import { useText } from '../../text/TextProvider';

const MOST_NAMES = 6;

/** Gives a function that names the first few of some items, and counts the rest. */
export function useNames() {
  const { common } = useText();
  return function namesOf(items: readonly Timed[], nameOf: (timed: Timed) => string): string {
    const more = items.length - MOST_NAMES;
    return common.sentence([
      ...items.slice(0, MOST_NAMES).map(nameOf),
      more > 0 && common.andMore(more),
    ]);
  };
}
