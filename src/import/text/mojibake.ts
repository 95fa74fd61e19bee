/** What Windows-1252 shows for the bytes from 0x80 to 0x9f. */
const HIGH_BYTES = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const TAIL = `[${HIGH_BYTES}\\x80-\\xbf]`;

// "Ã" also ends words in capitals, so it counts only beside a small letter.
const MISREAD = new RegExp(`â[€\\x80]${TAIL}|Â[\\xa0-\\xbf]|(?<=[a-z])Ã${TAIL}|Ã${TAIL}(?=[a-z])`, 'g');

/** A misread no-break space, whose second half has since become a plain one. */
const HALF_SPACE = /(?<=[a-z.,!?])Â(?= |$)/g;

function escapedByte(character: string): string {
    const high = HIGH_BYTES.indexOf(character);
    return `%${(high < 0 ? character.charCodeAt(0) : 0x80 + high).toString(16)}`;
}

/** Mends punctuation and accents that were once read in the wrong encoding and saved so: "itâ€™s", "cafÃ©". */
export function withoutMojibake(text: string): string {
    return text
        .replace(HALF_SPACE, '')
        .replace(MISREAD, (misread) => decodeURIComponent([...misread].map(escapedByte).join('')));
}
