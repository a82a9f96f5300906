const MOST_REMEMBERED = 2000;

/** Works each key out once. An object is known by its identity for as long as it is in use, so it must not change. */
export function memoize<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const [ofValues, ofObjects] = [new Map<Key, Value>(), new WeakMap<object, Value>()];
  return (key) => {
    const known = (typeof key === 'object' ? ofObjects : ofValues) as Map<Key, Value>;
    let value = known.get(key);
    if (value === undefined) {
      if (ofValues.size === MOST_REMEMBERED) ofValues.clear();
      known.set(key, (value = work(key)));
    }
    return value;
  };
}
