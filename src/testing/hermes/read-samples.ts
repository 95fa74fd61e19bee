import { parsePage } from '@/import/page/parse-page';
import { readPage } from '@/import/page/read-page';
import { readPastedText } from '@/import/text/read-pasted-text';
import { findQuotations } from '@/narration/find-quotations';
import { loadNarrator } from '@/narration/load-narrator';
import { walkScript } from '@/narration/walk-script';

/** Imports and scripts each sample. The same code runs in Node and on Hermes. */
export async function readSamples({ pages, pastes, dictionary }) {
    const narrator = await loadNarrator();
    const narrate = (content, language) => {
        const source = { ...content, language };
        return { sentences: [...walkScript(narrator.script(source, dictionary))], quotations: findQuotations(source) };
    };
    const readings = pages.map((page) => readPage(parsePage({ ...page, bytes: Uint8Array.from(page.bytes) })));
    const stories = pastes.map((text) => readPastedText('Pasted', text));
    return {
        readings,
        stories,
        scripts: [
            ...readings.map(({ content, language }) => narrate(content, language)),
            ...stories.flatMap(({ chapters, language }) => chapters.map((chapter) => narrate(chapter, language))),
        ],
    };
}
