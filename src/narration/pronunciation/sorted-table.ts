const ROW_END = '~';
const KEY_END = ' ';

/**
 * Packs rows into one string that is searched where it lies. An engine loads a string literal almost for free, while
 * an object of 125,000 keys would delay the first sound. Keys may hold neither separator, and values no `~`.
 */
export function packTable(rows: Iterable<readonly [string, string]>): string {
    // A space sorts before every other character, so whole rows sort as their keys do.
    return Array.from(rows, ([key, value]) => key + KEY_END + value + ROW_END)
        .sort()
        .join('');
}

export function findInTable(table: string, key: string): string | undefined {
    const wanted = key + KEY_END;
    let low = 0;
    let high = table.length;
    while (low < high) {
        const start = table.lastIndexOf(ROW_END, ((low + high) >>> 1) - 1) + 1;
        const found = table.slice(start, start + wanted.length);
        if (found === wanted) {
            return table.slice(start + wanted.length, table.indexOf(ROW_END, start));
        }
        if (found < wanted) {
            low = table.indexOf(ROW_END, start) + 1;
        } else {
            high = start;
        }
    }
    return undefined;
}

/** Printable ASCII that needs no escape in JSON and is no separator, which keeps a table at one byte a character. */
const DIGITS = "!#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_`abcdefghijklmnopqrstuvwxyz{|}";
const VALUE_BY_CODE = Uint8Array.from({ length: 128 }, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));

export const DIGIT_COUNT = DIGITS.length;

/** Clamps to what one character can hold. */
export function toDigit(value: number): string {
    return DIGITS.charAt(Math.max(0, Math.min(DIGIT_COUNT - 1, Math.round(value))));
}

export function digitAt(text: string, index: number): number {
    return VALUE_BY_CODE[text.charCodeAt(index)] ?? 0;
}
