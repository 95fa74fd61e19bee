const INVISIBLE = '\\0-\\x08\\x0e-\\x1f\\x7f\\u00ad\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060-\\u2064\\ufeff';
const COLOUR_CODE = '\\x1b\\[[\\d;]{0,20}m';
// Joiners are spelling in Arabic and Indic scripts, and hold emoji together.
const STRAY_JOINER = '(?<![\\u0600-\\u0dff\\u2600-\\u27bf\\udc00-\\udfff\\ufe0f])[\\u200c\\u200d]';

// Most text passes this first and far cheaper test.
const UNUSUAL = /[^ -~\u2010-\u2027]|  /;
const UNTIDY = new RegExp(`[^\\S ]|  |[${INVISIBLE}\\u200c\\u200d\\u0300-\\u036f\\u3099\\u309a]`);
const UNSEEN = new RegExp(`${COLOUR_CODE}|[${INVISIBLE}]|${STRAY_JOINER}`, 'g');

/** Makes each run of white space one plain space, and removes the unseen characters that break words. */
export function tidyText(text: string): string {
    if (!UNUSUAL.test(text) || !UNTIDY.test(text)) {
        return text;
    }
    return text
        .replace(UNSEEN, '')
        .replace(/\s{2,}|[^\S ]/g, ' ')
        .normalize('NFC');
}

/** Letters and digits only, in lower case: equal for two spellings of one title. */
export function comparable(text: string): string {
    return text.toLowerCase().replace(/[^0-9a-z\u00c0-\u1fff\u3040-\ud7af]+/g, '');
}
