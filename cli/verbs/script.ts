import { z } from 'zod';

import { readChapterHtml } from '@/import/page/read-chapter-html';
import { pronunciationSchema } from '@/models/dictionary-entry';
import { loadNarrator } from '@/narration/load-narrator';
import { walkScript } from '@/narration/walk-script';

import { answerJsonLines } from '../json-lines';

const itemSchema = z
    .object({
        text: z.string().nullish(),
        html: z.string().nullish(),
        language: z.string().min(1).default('en'),
        dictionary: z.array(pronunciationSchema.extend({ caseSensitive: z.boolean().default(false) })).optional(),
    })
    .refine(
        ({ text, html }) => (typeof text === 'string') !== (typeof html === 'string'),
        'Give either "text" or "html".',
    );

export async function runScript(): Promise<void> {
    const narrator = await loadNarrator();
    await answerJsonLines(itemSchema, ({ text, html, language, dictionary }) => {
        const startedAt = performance.now();
        const content = typeof html === 'string' ? readChapterHtml(html) : { text: text ?? '', marks: [] };
        const sentences = [...walkScript(narrator.script({ ...content, language }, dictionary))];
        return { text: content.text, sentences, elapsedMs: performance.now() - startedAt };
    });
}
