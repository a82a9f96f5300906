// The size limit of an entry. The largest real one, the import of 500 items, is about a tenth of it.

/** In characters of JSON. */
export const LARGEST_ENTRY = 2_000_000;
/** Parsed, the three characters of "{}," take sixty bytes, so length alone does not bound the memory. */
const MOST_VALUES = 100_000;
/** SQLite refuses JSON that is nested very deeply, and would then fail on every read of its kind. */
export const DEEPEST = 32;

export const ENTRY_LIMIT = `An entry holds at most ${LARGEST_ENTRY} characters and ${MOST_VALUES} values`;

/** Counts without building anything. Text that is not JSON is left for the parser to refuse. */
export function measureJson(json: string) {
  let [values, level, depth, inText] = [0, 0, 0, false];
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') inText = !inText;
    else if (inText) at += Number(character === '\\');
    else if (character === '}' || character === ']') level--;
    else if (character === '{' || character === '[' || character === ',') {
      values++;
      if (character !== ',') depth = Math.max(depth, ++level);
    }
  }
  return { values, depth };
}

export const hasTooManyValues = (json: string) =>
  json.length > MOST_VALUES && measureJson(json).values > MOST_VALUES;

export function isOversized(entry: unknown) {
  const json = JSON.stringify(entry);
  return json.length > LARGEST_ENTRY || hasTooManyValues(json);
}
