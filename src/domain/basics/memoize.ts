const MOST_REMEMBERED = 2000;

/** Names, dates and limits repeat all through a record, so each is worked out once. */
export function memoize<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(key, (value = work(key)));
    }
    return value;
  };
}
