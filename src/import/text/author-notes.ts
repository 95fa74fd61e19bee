import { cutMatches, type Paragraph } from './paragraph';
import { startsWithSpeech } from './sentence-ends';

const WRITER = "(?:author|writer|translator|translation|editor|proofreader|beta|tl|tr|ed|pr)(?:['’]?s|s['’])?";
const SPELLED_LABELS = [
    `${WRITER} ?(?:notes?(?: and \\w+)?|n|comments?|thoughts?|corner|afterword)`,
    '(?:a )?notes? from (?:the )?(?:author|translator|editor)',
    'disclaimers?|(?:content|trigger) warnings?',
    '[ate] ?/ ?n|(?:tl|pr|ed)/n|a\\.n|t/l(?: note)?|n/[at]',
    "notes? (?:de l['’]aut(?:eure?|rice)|d[ue] (?:la )?traduct\\w+)|nd[at]",
    'notas? d(?:el?|[oa]) (?:la )?(?:autora?|traduc?tora?)|anmerkung de[rs] (?:autor|übersetzer)\\w*',
    'прим(?:ечани[ея]|\\.) ?(?:авт|пер)[а-я]*|от (?:автора|переводчика)',
    '作者有[话話][要想]?[说說]|作者的[话話]|[译譯]者?[注註]|作者[注註]|[题題]外[话話]|あとがき|[前後]書き|작가의 말',
].join('|');
const DECORATION = '[\\s([{<【（*_~=#—–-]{0,8}';
const LABEL = new RegExp(
    `^${DECORATION}(?:(?:end|final|quick|important) )?(?:${SPELLED_LABELS})(?: ?#?\\d{1,2})?[*_]{0,2}\\.?(?: ?[:：\\])】）—–-]|[\\s*_~=.!]*$)`,
    'i',
);
// In any other case these are words, or the names in a chat log.
const CAPITAL_LABEL = new RegExp(`^${DECORATION}(?:(?:AN|TN|TL)(?: ?\\d)? ?[:：]|[AT]/N\\b)`);
const BRACKETED_NOTE = new RegExp(
    `[([【（] ?(?:${SPELLED_LABELS}|an|tn|tl|ed|pr)\\.? ?[:：](?:[^()[\\]【】（）]|\\([^()]{0,200}\\)){0,1000}[)\\]】）]`,
    'gi',
);
const NOTE_END = /^\W*end (?:of )?(?:a\/?n|(?:author['’]?s? )?notes?)\W*$/i;
const CREDIT =
    /^\W?(?:translat(?:or|ed by)|edit(?:or|ed by)|proofread(?:er|ed by)|tlc?|traducteur|traductor)s? ?[:：]/i;
const ASIDE = /^\((?=.*\b(?:the author|the translator|hiatus)\b).*\)$/i;
/** What writers talk about and characters seldom do. */
const SHOP_TALK =
    /\b(?:chapters?|(?:this|the|my) (?:story|fic|novel|series|arc)|fanfic\w*|readers|review\w*|updat\w+|(?:been|for|was|of) writing|post(?:ed|ing)|upload\w*|comments?|kudos|feedback|beta|translat\w+|patreon|discord|hiatus|thank(?:s| you)|enjoy|you (?:guys|all)|see you|next (?:week|time)|p+\.?s|chapitres?|cap[ií]tulos?|kapitel|merci|gracias)\b|глав[аыуе]|спасибо|更新|[读讀]者|收藏|月票|推荐票|感[谢謝]|評価|ブックマーク/i;
const LONGEST_NOTE = 30;
const EDGE = 4;

function hasLabel(text: string): boolean {
    return LABEL.test(text) || CAPITAL_LABEL.test(text);
}

function readsAsStory({ text }: Paragraph): boolean {
    return startsWithSpeech(text) || /^(?:He|She|His|Her) /.test(text);
}

function isDivider({ role }: Paragraph): boolean {
    return role === 'sceneBreak' || role === 'heading';
}

/** The index after the note that opens at `start`. Paragraphs after the label go only on evidence that they are its. */
function noteEnd(paragraphs: Paragraph[], start: number): number {
    const { text } = paragraphs[start]!;
    const following = paragraphs.slice(start + 1, start + 1 + LONGEST_NOTE);
    const isUnclosed = /^[([【（]/.test(text) && !/[)\]】）]/.test(text);
    const closing = following.findIndex(
        (next) => NOTE_END.test(next.text) || (isUnclosed && /^[^([]*[)\]】）]$/.test(next.text)),
    );
    if (closing >= 0) {
        return start + closing + 2;
    }

    const isBareLabel = text.length < 40 && !/[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7af]/.test(text.replace(LABEL, ''));
    const isChatter = (next: Paragraph) => SHOP_TALK.test(next.text) && !readsAsStory(next);
    const prose = following.filter((next) => !isDivider(next));
    const closesChapter = following.length < LONGEST_NOTE && start > following.length;
    if (closesChapter && !prose.some(readsAsStory)) {
        const chatter = prose.filter(isChatter).length;
        if (chatter * 3 >= prose.length || (isBareLabel && (prose.length <= 6 || chatter > 0))) {
            return paragraphs.length;
        }
    }

    const first = following[0];
    const body = isBareLabel && first && !isDivider(first) && !startsWithSpeech(first.text) ? 1 : 0;
    const divider = following.findIndex(isDivider);
    const isFenced = divider >= body && divider <= EDGE && following.slice(body, divider).every(isChatter);
    return start + 1 + (isFenced ? divider : body);
}

/** Removes notes that a typed label marks, whole or in brackets inside a paragraph. Unmarked chatter stays. */
export function withoutAuthorNotes(paragraphs: Paragraph[]): Paragraph[] {
    const kept: Paragraph[] = [];
    for (let index = 0; index < paragraphs.length;) {
        const whole = paragraphs[index]!;
        const paragraph = /[:：]/.test(whole.text) ? cutMatches(whole, BRACKETED_NOTE) : whole;
        if (hasLabel(paragraph.text)) {
            index = paragraph === whole ? noteEnd(paragraphs, index) : index + 1;
            continue;
        }
        const isAtEdge = index < EDGE || index >= paragraphs.length - EDGE;
        const isCredit =
            isAtEdge && paragraph.text.length < 300 && (CREDIT.test(paragraph.text) || ASIDE.test(paragraph.text));
        if (paragraph.text && !isCredit) {
            kept.push(paragraph);
        }
        index += 1;
    }
    return kept;
}
