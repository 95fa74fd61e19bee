import { overlaps } from '@/models/text-range';

import { isEnglish } from '@/utils/language';

import { composeSentence, type Draft } from './compose-sentence';
import { decideMoods, type MoodRange, REACH } from './expression/moods';
import { type BlockReading, readBlock } from './expression/passages';
import type { Pronouncer } from './pronunciation/pronouncer';
import type { Pause, Script, ScriptSentence, ScriptSource } from './script';
import type { Dictionary } from './spoken/dictionary';
import { saySentence } from './spoken/say-sentence';
import { createBlockFinder } from './text/blocks';
import { pauseOfDecoration } from './text/decoration';
import { outlineBlock } from './text/outline';
import { rememberRecent } from './text/recent';
import { tokenize } from './text/tokens';

/** A block, with what has been worked out for it so far. */
type Page = BlockReading & { drafts: (Draft | null)[]; moods: MoodRange[][] };

const PAUSES: Pause[] = ['sentence', 'paragraph', 'beat', 'heading', 'scene'];
const BLOCKS_KEPT = 24;

const longer = (a: Pause, b: Pause) => (PAUSES.indexOf(a) >= PAUSES.indexOf(b) ? a : b);

export function createScript(source: ScriptSource, dictionary: Dictionary, pronouncer: Pronouncer): Script {
    const inEnglish = isEnglish(source.language);
    const blockAt = createBlockFinder(source.text, source.language);
    const pageFrom = rememberRecent(BLOCKS_KEPT, (start: number): Page | null => {
        const block = blockAt(start);
        return block && { ...readBlock(outlineBlock(source, block), inEnglish), drafts: [], moods: [] };
    });
    const pageAt = (offset: number) => pageFrom(blockAt(offset)?.start ?? -1);
    const beside = ({ outline: { block } }: Page, step: -1 | 1) =>
        step < 0 ? pageAt(block.start - 1) : pageFrom(block.end);

    function draftOf(page: Page, index: number): Draft | null {
        const { text: blockText, sentences, isHeading } = page.outline;
        const range = sentences[index];
        if (range && page.drafts[index] === undefined) {
            const text = blockText.slice(range.start, range.end);
            const isSystem = page.passages.some((passage) => passage.kind === 'system' && overlaps(passage, range));
            const sentence = { text, tokens: tokenize(text), isSystem, isHeading, pronouncer };
            const sayings = saySentence(sentence, dictionary, inEnglish);
            page.drafts[index] = sayings.some(({ words }) => words.length > 0)
                ? { block: page, range, sentence, sayings }
                : null;
        }
        return page.drafts[index] ?? null;
    }

    /** The nearest blocks of the same scene, as far as a passage's mood can depend on them. */
    function neighbours(page: Page, step: -1 | 1): Page[] {
        const found: Page[] = [];
        let passages = 0;
        for (
            let near = beside(page, step);
            near && found.length < REACH;
            near = passages < REACH ? beside(near, step) : null
        ) {
            if (near.outline.silence === 'scene' || near.outline.isHeading) {
                break;
            }
            found.push(near);
            passages += near.passages.length;
        }
        return step < 0 ? found.reverse() : found;
    }

    /** A sentence deep inside a long block is out of its neighbours' reach, and does not wait for them. */
    function moodsFor(page: Page, { range }: Draft): MoodRange[] {
        const hearsBefore = (page.passages[REACH - 1]?.end ?? Infinity) > range.start;
        const hearsAfter = (page.passages[page.passages.length - REACH]?.start ?? -1) < range.end;
        return (page.moods[Number(hearsBefore) * 2 + Number(hearsAfter)] ??= decideMoods(
            page,
            hearsBefore ? neighbours(page, -1) : [],
            hearsAfter ? neighbours(page, 1) : [],
        ));
    }

    /** Everything silent between this sentence and the next adds its pause, and the longest wins. */
    function pauseAfter(page: Page, index: number): Pause {
        let pause: Pause = 'sentence';
        for (let near: Page | null = page, from = index + 1; near; near = beside(near, 1), from = 0) {
            const { sentences, text, silence, block, isHeading } = near.outline;
            for (const [at, { start, end }] of sentences.entries()) {
                if (at >= from && draftOf(near, at)) {
                    return pause;
                }
                pause =
                    at >= from && pauseOfDecoration(text.slice(start, end)) === 'beat' ? longer(pause, 'beat') : pause;
            }
            pause = longer(pause, silence ?? (isHeading ? 'heading' : block.endsParagraph ? 'paragraph' : 'sentence'));
        }
        return pause;
    }

    function find(offset: number, step: -1 | 1): ScriptSentence | null {
        const from = Math.max(0, step < 0 ? Math.min(offset, source.text.length - 1) : offset);
        for (let page = pageAt(from); page; page = beside(page, step)) {
            const { sentences, clean } = page.outline;
            for (
                let at = step < 0 ? sentences.length - 1 : 0, range = sentences[at];
                range;
                range = sentences[(at += step)]
            ) {
                const draft = clean.toSource(range).end > offset === step > 0 ? draftOf(page, at) : null;
                if (draft) {
                    return composeSentence(draft, moodsFor(page, draft), pauseAfter(page, at), inEnglish);
                }
            }
        }
        return null;
    }

    return { sentenceAt: (offset) => find(offset, 1), sentenceBefore: (offset) => find(offset, -1) };
}
