const DIGITS: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100, D: 500, M: 1000 };

/** Adds up a numeral's letters, in either case. It does not check that they are well formed. */
export function sumRomanDigits(numeral: string): number {
    const digits = [...numeral.toUpperCase()].map((letter) => DIGITS[letter] ?? 0);
    return digits.reduce((sum, digit, index) => sum + (digit < (digits[index + 1] ?? 0) ? -digit : digit), 0);
}
