import { cutMatches, type Paragraph } from './paragraph';

const WRITER = "(?:(?:author|writer|translator|translation|editor|proofreader|beta|tl)(?:['’]?s|s['’])?|tr|ed|pr)";
const SPELLED_LABELS = [
    `${WRITER} ?(?:notes?(?: and \\w+)?|n|comments?|thoughts?|corner|afterword)`,
    '(?:a )?(?:notes?|words?|message) from (?:the )?(?:author|translator|editor)|about the (?:author|translator)',
    '(?:the )?(?:author|translator) has something to say',
    '(?:chapter |end ){1,2}notes?|disclaimers?|(?:content|trigger) warnings?',
    // "N/A" with no colon is an empty field of a form.
    '[ate] ?/ ?n|(?:tl|pr|ed)/(?:n|note)|[at]\\.n|t/l(?: note)?|n/[at](?= ?:)',
    "notes? (?:de l['’]aut(?:eure?|rice)|d[ue] (?:la )?traduct\\w+)|nd[at]",
    'notas? d(?:el?|[oa]) (?:la )?(?:autora?|traduc?tora?)|anmerkung de[rs] (?:autor|übersetzer)\\w*',
    'прим(?:ечани[ея]|\\.) ?(?:авт|пер|ред)[а-я]*|от (?:автора|переводчика)|п[./] ?[па](?=\\.?:)',
    '作者有[话話][要想]?[说說]|作者的[话話]|[译譯]者?[注註]|作者[注註]|[题題]外[话話]|あとがき|[前後]書き|작가의 말',
    'p\\.?s(?=.{0,80}(?:月票|推荐票|求收藏|[订訂][阅閱]|加更))',
].join('|');
const DECORATION = '[\\s([{<【（※*_~=#—–-]{0,8}';
const LABEL = new RegExp(
    `^${DECORATION}(?:(?:end|final|quick|important) )?(?:${SPELLED_LABELS})(?: ?#?\\d{1,2})?[*_]{0,2}\\.?(?: ?[:：\\])】）—–-]|[\\s*_~=.!]*$)`,
    'i',
);
// In any other case these are words, or the names in a chat log.
const CAPITAL_LABEL = new RegExp(`^${DECORATION}(?:(?:AN|TN|TL)(?: ?\\d)? ?[:：]|[AT]/N\\b)`);
const BRACKETED_NOTE = new RegExp(
    `[([{<【（] ?(?:${SPELLED_LABELS}|an|tn|tl|ed|pr)\\.? ?(?:[:：]|(?<=(?:note|/n) ?)[—–-])(?:[^()[\\]{}【】（）]|\\([^()]{0,200}\\)){0,1000}?(?:[)\\]}】）]|>$)`,
    'gi',
);
const ABOUT_THE_WORK = /\b(?:own|belongs?|characters?|chapters?|story|fic|fiction|mentions?|graphic|violence)\b/i;

export function hasNoteLabel(text: string): boolean {
    return LABEL.test(text) || CAPITAL_LABEL.test(text);
}

/** A label on a line of its own, whose note is in the lines below. */
export function isBareLabel(text: string): boolean {
    return text.length < 40 && !/[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7af]/.test(text.replace(LABEL, ''));
}

/** A game's own small print, which borrows the label of a note. */
export function isSystemDisclaimer({ text, role }: Paragraph): boolean {
    return (role === 'system' ? /^\W*disclaimer/i : /^[[【<]disclaimer/i).test(text) && !ABOUT_THE_WORK.test(text);
}

export function withoutBracketedNotes(paragraph: Paragraph): Paragraph {
    return /[([{<【（]/.test(paragraph.text) ? cutMatches(paragraph, BRACKETED_NOTE) : paragraph;
}
