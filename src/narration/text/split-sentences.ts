import type { TextRange } from '@/models/text-range';

import { walkBlocks } from './blocks';
import { cleanText } from './clean-text';
import { sentenceRanges } from './sentence-starts';

/** The narrator's sentences, without loading its tables. Lines with nothing to say are among them. */
export function splitSentences(text: string, language: string): TextRange[] {
    return [...walkBlocks(text, language)].flatMap((block) => {
        const clean = cleanText(text, block);
        return sentenceRanges(clean.text, language).map(clean.toSource);
    });
}
