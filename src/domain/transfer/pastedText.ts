export interface JsonObjectText {
  json: string;
  /** False when the text ends before the object does. */
  isWhole: boolean;
}

const START_OF_AN_EXPORT = /(?=\{\s*"format"\s*:\s*"item-timing)/;

/** The outermost JSON objects in a text, as a note, a mail or a chat message hands them back. */
export function jsonObjectsIn(pasted: string): JsonObjectText[] {
  const text = straightenQuotes(restoreSpaces(unwrapLines(pasted)));
  // Each export is searched apart, so that something unfinished before it cannot swallow it.
  return text.split(START_OF_AN_EXPORT).flatMap(outermostObjects);
}

function outermostObjects(text: string): JsonObjectText[] {
  // Most texts hold one whole object, which the JSON parser confirms far faster than a search.
  const braced = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  if (parseJson(braced) !== null) return [{ json: braced, isWhole: true }];

  const objects: JsonObjectText[] = [];
  const opening = /\{\s*"/g;

  for (let match = opening.exec(text); match !== null; match = opening.exec(text)) {
    const end = endOfObject(text, match.index);
    objects.push({ json: text.slice(match.index, end), isWhole: end !== undefined });
    opening.lastIndex = end ?? text.length;
  }
  return objects;
}

/** Null if the text is not JSON. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

// Mail wraps long lines. JSON writes a user's own line break as \n, so a real one is never data.
const unwrapLines = (text: string) => text.replace(/[\r\n]/g, '');

// Rich-text mail swaps spaces for no-break ones, which JSON forbids and saved text never holds.
const restoreSpaces = (text: string) => text.replace(/\u00A0/g, ' ');

// An editor that curls quotes curls all of them. In any other text, curly quotes are the user's.
const straightenQuotes = (text: string) =>
  text.includes('"format"') ? text : text.replace(/[“”]/g, '"');

function endOfObject(text: string, start: number): number | undefined {
  let depth = 0;
  let inString = false;
  for (let index = start; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') inString = !inString;
    else if (character === '\\') index += 1;
    else if (inString) continue;
    else if (character === '{') depth += 1;
    else if (character === '}') depth -= 1;

    if (depth === 0) return index + 1;
  }
  return undefined;
}
