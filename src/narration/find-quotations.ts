import type { TextRange } from '@/models/text-range';

import type { ScriptSource } from './script';
import { walkBlocks } from './text/blocks';
import { outlineBlock } from './text/outline';

/** All quoted speech, in order, with its quotation marks. Speech over several paragraphs gives one range for each. */
export function findQuotations(source: ScriptSource): TextRange[] {
    const ranges: TextRange[] = [];
    let isOpen = false;
    for (const block of walkBlocks(source.text, source.language)) {
        const { quotations, clean } = outlineBlock(source, block);
        for (const quotation of quotations) {
            const range = clean.toSource(quotation);
            const cutShort = isOpen && !block.startsParagraph && quotation.start === 0 ? ranges.pop() : undefined;
            ranges.push({ start: cutShort?.start ?? range.start, end: range.end });
        }
        isOpen = quotations.at(-1)?.isOpen ?? false;
    }
    return ranges;
}
