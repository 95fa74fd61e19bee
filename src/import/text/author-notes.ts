import { hasNoteLabel, isBareLabel, isSystemDisclaimer, withoutBracketedNotes } from './note-labels';
import type { Paragraph } from './paragraph';
import { startsWithSpeech } from './sentence-ends';

const NOTE_END = /^\W*end (?:of )?(?:a\/?n|(?:author['’]?s? )?notes?)\W*$/i;
/** What writers talk about and characters seldom do. */
const SHOP_TALK =
    /\b(?:chapters?|(?:this|the|my) (?:story|fic|novel|series|arc)|fanfic\w*|readers|review\w*|updat\w+|(?:been|for|was|of) writing|post(?:ed|ing)|upload\w*|comments?|kudos|feedback|beta|translat\w+|patreon|discord|hiatus|thank(?:s| you)|enjoy|you (?:guys|all)|see you|next (?:week|time)|p+\.?s|chapitres?|cap[ií]tulos?|kapitel|merci|gracias)\b|глав[аыуе]|спасибо|更新|[读讀]者|收藏|月票|推荐票|感[谢謝]|評価|ブックマーク/i;
const LONGEST_NOTE = 30;
const LONGEST_OPENING_NOTE = 15;
const EDGE = 4;

function readsAsStory({ text }: Paragraph): boolean {
    return startsWithSpeech(text) || /^(?:He|She|His|Her) /.test(text);
}

function isDivider({ role }: Paragraph): boolean {
    return role === 'sceneBreak' || role === 'heading';
}

function isChatter(paragraph: Paragraph): boolean {
    return SHOP_TALK.test(paragraph.text) && !readsAsStory(paragraph);
}

/** Where a site has no markup for notes, many writers set all of a note in bold. */
function isAllBold({ text, marks }: Paragraph): boolean {
    return marks.some(({ kind, start, end }) => kind === 'bold' && end - start >= text.length - 1);
}

/** Whether `rest`, which is all that the chapter has left, belongs to the note that `label` opens. */
function isClosingNote(label: Paragraph, rest: Paragraph[]): boolean {
    const chatter = rest.filter(isChatter).length;
    const storyLike = rest.filter(readsAsStory).length;
    if (rest.every(isAllBold) && isAllBold(label)) {
        return true;
    }
    if (!isBareLabel(label.text)) {
        return storyLike === 0 && chatter * 3 >= rest.length;
    }
    // Under a heading of its own, a note may well talk about the characters.
    return chatter > 0 ? storyLike * 3 <= rest.length : storyLike === 0 && rest.length <= 6;
}

/** Whether `between`, which lies between the label and a rule, belongs to the note. */
function isFencedNote(label: Paragraph, between: Paragraph[], opensChapter: boolean): boolean {
    const chatter = between.filter(isChatter).length;
    if (between.every(isAllBold) && isAllBold(label)) {
        return true;
    }
    if (chatter === between.length) {
        return true;
    }
    const hasStory = between.some((paragraph) => readsAsStory(paragraph) || /[,?!]["”] /.test(paragraph.text));
    return opensChapter && !hasStory && chatter > 1 && chatter * 3 >= between.length;
}

/** The index after the note that opens at `start`. Paragraphs after the label go only on evidence that they are its. */
function noteEnd(paragraphs: Paragraph[], start: number, opensChapter: boolean): number {
    const label = paragraphs[start]!;
    const following = paragraphs.slice(start + 1, start + 1 + LONGEST_NOTE);
    const isUnclosed = /^[([【（]/.test(label.text) && !/[)\]】）]/.test(label.text);
    const closing = following.findIndex(
        (next) => NOTE_END.test(next.text) || (isUnclosed && /^[^([]*[)\]】）]$/.test(next.text)),
    );
    if (closing >= 0) {
        return start + closing + 2;
    }
    const prose = following.filter((next) => !isDivider(next));
    if (following.length < LONGEST_NOTE && start > following.length && isClosingNote(label, prose)) {
        return paragraphs.length;
    }

    const first = following[0];
    const body = isBareLabel(label.text) && first && !isDivider(first) && !startsWithSpeech(first.text) ? 1 : 0;
    const divider = following.findIndex(isDivider);
    const isNear = divider >= body && divider <= (opensChapter ? LONGEST_OPENING_NOTE : EDGE);
    return start + 1 + (isNear && isFencedNote(label, following.slice(body, divider), opensChapter) ? divider : body);
}

/** Removes notes that a typed label marks, whole or in brackets inside a paragraph. Unmarked chatter stays. */
export function withoutAuthorNotes(paragraphs: Paragraph[]): Paragraph[] {
    const kept: Paragraph[] = [];
    for (let index = 0; index < paragraphs.length;) {
        const whole = paragraphs[index]!;
        const paragraph = withoutBracketedNotes(whole);
        const isNote = hasNoteLabel(paragraph.text);
        if ((isNote || paragraph !== whole) && isSystemDisclaimer(whole)) {
            kept.push(whole);
        } else if (isNote && paragraph === whole) {
            index = noteEnd(paragraphs, index, kept.length < EDGE);
            continue;
        } else if (!isNote && paragraph.text) {
            kept.push(paragraph);
        }
        index += 1;
    }
    return kept;
}
