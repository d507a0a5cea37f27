export type Envelope = Record<string, unknown> & { format: string };

type Found = { ok: true; envelopes: Envelope[] } | { ok: false; reason: 'cut-off' | 'altered' };

// No item or record has any of these keys, so an export is found whichever of them comes first.
const START_OF_AN_EXPORT =
  /(?=\{\s*["“”](?:format|revision|checksum|exportedAt|items|savings)["“”]\s*:)/;
const TRACE_OF_AN_EXPORT = /["“”]item-timing-v|(?:kindId|updatedAt)["“”]\s*:/;
// Only an export's last list is followed by a closing brace.
const END_OF_AN_EXPORT = /\]\s*\}/;

const QUOTED_OPENING_BRACE = /^>.*\{/m;
const QUOTE_MARKS = /^[> ]+/gm;
// JSON writes a user's own line break as \n, so a real one, and the indent after it, is never data.
const FOLD = /[\r\n]+[ \t]*/g;

/** The exports in a text: the text itself if it is one, else whatever can be salvaged from it. */
export function exportsIn(text: string): Found {
  const whole = parseJson(text.trim());
  return isEnvelope(whole) ? { ok: true, envelopes: [whole] } : salvage(undoMail(text));
}

/** Takes back what mail, chat and note apps do to a text. */
function undoMail(text: string): string {
  const unquoted = QUOTED_OPENING_BRACE.test(text) ? text.replace(QUOTE_MARKS, '') : text;
  return unquoted.replaceAll('\u00A0', ' ').replace(FOLD, '');
}

// An editor that curls quotes curls all of an export's. In any other, curly quotes are the user's.
const straightened = (piece: string) =>
  piece.includes('"format"') ? piece : piece.replace(/[“”]/g, '"');

/** Finds every export amid other words. If any is broken, none is taken. */
function salvage(text: string): Found {
  const envelopes: Envelope[] = [];
  const wholeTexts: string[] = [];
  const leftovers: string[] = [];

  for (const piece of text.split(START_OF_AN_EXPORT).map(straightened)) {
    const json = leadingObject(piece);
    const value = parseJson(json);
    if (isEnvelope(value)) {
      envelopes.push(value);
      wholeTexts.push(json);
    }
    leftovers.push(value === null ? piece : piece.slice(json.length));
  }

  // A fragment does no harm beside a whole copy of its export.
  const broken = leftovers.find(
    (rest) =>
      TRACE_OF_AN_EXPORT.test(rest) && !wholeTexts.some((json) => json.includes(rest.trim())),
  );
  if (broken === undefined) return { ok: true, envelopes };

  const hasBothEnds = START_OF_AN_EXPORT.test(broken) && END_OF_AN_EXPORT.test(broken);
  return { ok: false, reason: hasBothEnds ? 'altered' : 'cut-off' };
}

/** The text up to the brace that closes its first character; empty if there is none. */
function leadingObject(text: string): string {
  if (!text.startsWith('{')) return '';
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(/"(?:[^"\\]|\\.)*"?|[{}]/g)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    if (depth === 0) return text.slice(0, index + 1);
  }
  return '';
}

/** Null if the text is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

export function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === 'object' ? { ...value } : {};
}

function isEnvelope(value: unknown): value is Envelope {
  const { format } = fieldsOf(value);
  return typeof format === 'string' && /^item-timing-v\d+$/.test(format);
}
