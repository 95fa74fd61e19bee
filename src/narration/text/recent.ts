/** Remembers the last `limit` results of `compute`, so that memory stays bounded however much is read. */
export function rememberRecent<Key, Value>(limit: number, compute: (key: Key) => Value): (key: Key) => Value {
    const results = new Map<Key, Value>();
    return (key) => {
        if (results.has(key)) {
            return results.get(key) as Value;
        }
        const value = compute(key);
        if (results.size >= limit) {
            results.delete(results.keys().next().value as Key);
        }
        results.set(key, value);
        return value;
    };
}
