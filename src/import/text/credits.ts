import type { Paragraph } from './paragraph';
import { endsSentence } from './sentence-ends';

/** How far into a chapter its credits and its header may lie. */
const OPENING = 14;
const CLOSING = 5;
const LONGEST_CREDIT = 300;
const LONGEST_NAME = 40;

const ROLE =
    '(?:translated|edited) (?:and|&) \\w+ by|original (?:novel|work)[a-z ]* by|translat(?:or|ed by)|edit(?:or|ed by)|proofread(?:er|ed by)|tlc?|tler|qc|quality check(?:er)?|raws? provider|beta(?:[ -]?reader|ed by)?|traduct(?:eur|rice|ora?)|tradutora?|correct(?:eur|rice|ora?)|revisora?|übersetzer|penerjemah|перевод(?:чик)?|редакт(?:ор|ура)|翻[译譯]|校[对對]';
const CREDIT = new RegExp(
    `^\\W?(?:(?:final\\w*|main|head|co)[ -])?(?:${ROLE})(?: ?(?:[/&]|and) ?(?:${ROLE}|ed|pr))?(?:s|\\(s\\))?(?: ?[:：]| [–—-] (?=\\S+(?: \\S+){0,3}$)) ?(.*)`,
    'i',
);
const CREDIT_IN_WORDS = /^(?:Translated|Edited|Proofread)(?: (?:and|&) \w+)? [Bb]y (\p{Lu}[^,.]{1,50})\.?$/u;
/** Labels that are credits only beside a certain one. Elsewhere they may be a name in a chat or a field of a book. */
const FELLOW_CREDIT =
    /^\W?(?:ed|edit|pr|author|artist|illustrator|(?:original |english |raw )?source|raws?|sponsor(?:s|ed by)?) ?: ?[^!?]{1,80}$/i;
/** Translation groups repeat this form all through a chapter. */
const BRACKETED_CREDIT = new RegExp(`^[[(](?:${ROLE}|pr) [–—-] [^\\])]{1,30}[\\])]$`, 'i');
const SENTENCE = /^\S+(?: \p{Ll}\S*){2,}[.!?]$/u;
const ASIDE = /^\((?=.*\b(?:the author|the translator|hiatus)\b).*\)$/i;
/** Labels that a story's own papers have too, so they count only at a chapter's ends and with a writer's words. */
const WEAK_NOTE =
    /^[(*]?(?:(?:notes?|p\.?s\.?) ?:.*\b(?:chapters?|(?:my|for the) beta|translat(?:or|ion)|patreon|readers|raws)\b|[ct]w ?: [^.!?]+\.?$)/i;
const SIGNED_REMARK = /^\W?([^:'’]{2,24})(?:['’]s (?:notes?|thoughts?|corner))?:/i;

/** Fields that a work's header has, and a game's status screen or a dossier does not. */
const WORK_FIELD =
    /^(?:pairings?(?:\(s\))?|fandoms?|word ?count|wc|ships?|disclaimer|a\/n|author['’]?s notes?) ?:|^rat(?:ing|ed) ?: ?(?:pg|nc-?17|[rtm]|teen|mature|explicit)\b/i;
const FIELD =
    /^(?:title|author|rating|rated|summary|synopsis|genres?|warnings?|[tc]w|characters?|spoilers?|length|words|notes?|prompt|tags|beta|feedback|archive|category|series|request(?:ed)?)(?:\(s\))?(?: ?\/ ?\w+)? ?:/i;

/** The indexes of the "Title: … Pairing: … Summary: …" lines that fan fiction opens with. */
function headerLines(paragraphs: Paragraph[]): number[] {
    const isField = ({ text }: Paragraph) => FIELD.test(text) || WORK_FIELD.test(text);
    const first = paragraphs.slice(0, 4).findIndex(isField);
    const run: number[] = [];
    for (let index = first; paragraphs[index] && isField(paragraphs[index]!); index++) {
        run.push(index);
    }
    // A note at the header's end is left for the step that knows how far notes run.
    const fields = run.filter((index) => index !== run.at(-1) || !/^(?:a\/n|author)/i.test(paragraphs[index]!.text));
    return run.length > 1 && run.some((index) => WORK_FIELD.test(paragraphs[index]!.text)) ? fields : [];
}

function creditedName(text: string): string | undefined {
    return (CREDIT.exec(text) ?? CREDIT_IN_WORDS.exec(text))?.[1];
}

/** Whether the line at `index` is one of a run of labelled lines that a certain credit is in. */
function isAmongCredits(paragraphs: Paragraph[], index: number): boolean {
    const reachesCredit = (at: number, step: number): boolean => {
        const text = Math.abs(at - index) < CLOSING ? (paragraphs[at]?.text ?? '') : '';
        return FELLOW_CREDIT.test(text) ? reachesCredit(at + step, step) : at !== index && CREDIT.test(text);
    };
    return reachesCredit(index, 1) || reachesCredit(index, -1);
}

/** Removes labelled credits, a work's header, and the remarks that a credited translator signs. */
export function withoutCredits(paragraphs: Paragraph[]): Paragraph[] {
    const header = new Set(headerLines(paragraphs));
    const credited = new Set<string>();
    let hasProse = false;
    let nameDueAt = -1;
    return paragraphs.filter(({ text }, index) => {
        const isAtEdge = index < (hasProse ? CLOSING : OPENING) || index >= paragraphs.length - CLOSING;
        if (header.has(index) || BRACKETED_CREDIT.test(text)) {
            return false;
        }
        const mayBeCredit = isAtEdge && text.length < LONGEST_CREDIT;
        const isLoneName = index === nameDueAt && text.length < LONGEST_NAME && !endsSentence(text);
        const name = (mayBeCredit ? creditedName(text) : undefined) ?? (isLoneName ? text : undefined);
        if (name !== undefined && !SENTENCE.test(name)) {
            credited.add(name);
            nameDueAt = name ? -1 : index + 1;
            return false;
        }
        hasProse ||= text.length > LONGEST_CREDIT / 2;
        const isSigned = credited.size > 0 && credited.has(SIGNED_REMARK.exec(text)?.[1] ?? '\n');
        return (
            !isSigned &&
            !(mayBeCredit && (ASIDE.test(text) || WEAK_NOTE.test(text) || isAmongCredits(paragraphs, index)))
        );
    });
}
