interface Edited {
  updatedAt: string;
}

/** False on a tie. */
export function isNewer(one: Edited, other: Edited): boolean {
  return Date.parse(one.updatedAt) > Date.parse(other.updatedAt);
}

/** Later than the earlier edits even if the clock was set back, so that a merge keeps this one. */
export function editTime(now: Date, ...earlier: Edited[]): string {
  const justAfter = earlier.map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(now.getTime(), ...justAfter)).toISOString();
}

/** One value for each key, where it first stood: the last edited, or on a tie the first. */
export function latestOfEach<Value extends Edited>(
  values: readonly Value[],
  keyOf: (value: Value) => string | null,
): Value[] {
  const latest = new Map<string | null, Value>();
  for (const value of values) {
    const twin = latest.get(keyOf(value));
    if (!twin || isNewer(value, twin)) latest.set(keyOf(value), value);
  }
  return [...latest.values()];
}
