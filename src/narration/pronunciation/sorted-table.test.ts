import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findInTable, packTable } from './sorted-table';

test('finds exactly the rows that were packed', () => {
    const key = fc.stringMatching(/^[a-c!'}]{0,4}$/);
    fc.assert(
        fc.property(
            fc.array(fc.tuple(key, fc.stringMatching(/^[a-c !]{0,5}$/)), { size: 'large' }),
            key,
            (pairs, other) => {
                const rows = new Map(pairs);
                const table = packTable(rows);
                for (const wanted of [...rows.keys(), other]) {
                    expect(findInTable(table, wanted)).toBe(rows.get(wanted));
                }
            },
        ),
        { seed: 5, numRuns: 500 },
    );
});
