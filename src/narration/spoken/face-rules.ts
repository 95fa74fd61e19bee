import { type Rule, rule } from './saying';

const STANDS_APART = /(?:^|[ .!?~"“])$/;
const FACE_PARTS = /[\^_°ﾟ゜▽∀ωДд益◕‿≧≦・･＾´`¯ಠ╥﹏□◡ᴗ•]|>.*<|T.T|[;*].[;*]/;

/** Drawn faces are silent, although they are made of letters and signs that are said elsewhere. */
export const FACE_RULES: Rule[] = [
    rule(/<\/?3+(?![\d%]| [a-z]+s\b)|[:;=]['-]?[DPpOoSsx3()/|](?![A-Za-z\d])/, (_, { before, after }) =>
        STANDS_APART.test(before) && !/^[.,]\d/.test(after) ? '' : null,
    ),
    rule(/x[dD]+|XD+|[oO0T;xXuU^>][_.w][oO0T;xXuU^<]|QAQ|ToT|orz|OTL/, ([face = '']) =>
        /^(?:owo|uwu|Two|TWO)$/.test(face) ? null : '',
    ),
    rule(/\\o\/|o\/(?!\w)|\^[_.-]*\^;*|-_+-;*|>[._]*<|;[_-];|:[a-z][a-z_]{2,24}:/, (_, { before }) =>
        STANDS_APART.test(before) ? '' : null,
    ),
    // Kaomoji: brackets with no word inside, and perhaps a hand on either side.
    rule(/[mod]?[(（]([^()（）]{2,16})[)）](?:[mobv](?![A-Za-z]))?/, ([, inside = '']) =>
        FACE_PARTS.test(inside) && !/[a-z]{2}|[A-Z]{2}|\d/.test(inside) ? '' : null,
    ),
];

/** "f*ck", "sh!t", "a$$hole" and "s--t". */
export const CENSORED_WORD = rule(
    /[A-Za-z]{1,3}\*+[a-z]+|[A-Za-z]{1,2}\*{2,}|[A-Za-z][a-z]{0,5}(?:[#$%@&][#$%@&!*]+[a-z]+|\$\$)|(?:[Ss]h|[Bb]|[Dd])[!@#](?:t|tch|ck|mn)[a-z]*|[BDFSbdfs](?:-{2,4}|—{1,2})(?:[hknt]|ing)\b/,
    ([word = ''], { before, after }) =>
        // Stars that open or close a stress are no censor's.
        after.startsWith('*') || (word.endsWith('*') && before.includes('**')) ? null : 'bleep',
);
