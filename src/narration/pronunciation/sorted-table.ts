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

const ROW_START = '~';
const KEY_END = ' ';
/** A row that shares nothing with the one before, where a search can begin reading. */
const WHOLE_ROW = ROW_START + toDigit(0);
const ROWS_PER_WHOLE_ROW = 8;
const SCANNED_CHARACTERS = 64;

function sharedLength(row: string, previous: string): number {
    let length = 0;
    while (length < DIGIT_COUNT - 1 && length < row.length && row[length] === previous[length]) {
        length++;
    }
    return length;
}

/**
 * Packs rows into one string that is searched where it lies. An engine loads a string literal almost for free, while
 * an object of 120,000 keys would delay the first sound. Each row opens with how much of the row before it repeats.
 * Keys may hold neither a space nor `~`, and values no `~`.
 */
export function packTable(rows: Iterable<readonly [string, string]>): string {
    // A space sorts before every other character, so whole rows sort as their keys do.
    const sorted = Array.from(rows, ([key, value]) => key + KEY_END + value).sort();
    const packed = sorted.map((row, index) => {
        const shared = index % ROWS_PER_WHOLE_ROW === 0 ? 0 : sharedLength(row, sorted[index - 1] ?? '');
        return ROW_START + toDigit(shared) + row.slice(shared);
    });
    return packed.join('') + ROW_START;
}

/** Bisects to a whole row shortly before where `wanted` belongs. */
function startOfScan(table: string, wanted: string): number {
    let low = 0;
    let high = table.length;
    while (high - low > SCANNED_CHARACTERS) {
        const middle = (low + high) >>> 1;
        const start = table.indexOf(WHOLE_ROW, middle);
        if (start < 0 || start >= high || table.slice(start + 2, start + 2 + wanted.length) > wanted) {
            high = middle;
        } else {
            low = start;
        }
    }
    return low;
}

export function findInTable(table: string, key: string): string | undefined {
    const wanted = key + KEY_END;
    let row = '';
    for (let start = startOfScan(table, wanted); start < table.length - 1 && row < wanted;) {
        const end = table.indexOf(ROW_START, start + 1);
        row = row.slice(0, digitAt(table, start + 1)) + table.slice(start + 2, end);
        start = end;
    }
    return row.startsWith(wanted) ? row.slice(wanted.length) : undefined;
}
