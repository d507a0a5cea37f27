/** A pattern that matches wherever one of the given patterns does. */
export function anyOfIgnoringCase(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'i');
}
