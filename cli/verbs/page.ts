import { z } from 'zod';

import type { PageResponse } from '@/import/page/page-reading';
import { parsePage } from '@/import/page/parse-page';
import { readPage } from '@/import/page/read-page';
import { readWithRules } from '@/import/sites/read-with-rules';
import { storyParagraphs } from '@/import/text/story-paragraphs';

import { answerJsonLines } from '../json-lines';
import { readFileBytes } from '../read-text-file';

const savedPageSchema = z.object({
    url: z.url({ protocol: /^https?$/ }),
    file: z.string().min(1),
    contentType: z.string().nullish(),
});

export async function runPage({ rules }: { rules: boolean }): Promise<void> {
    const read = rules ? readWithRules : (response: PageResponse) => readPage(parsePage(response));

    await answerJsonLines(savedPageSchema, async ({ url, file, contentType }) => {
        const bytes = await readFileBytes(file, 'page');
        const start = performance.now();
        const { content, parts, chapters, nextUrl, ...reading } = read({ url, bytes, contentType });
        return {
            ...reading,
            paragraphs: storyParagraphs(content),
            supportLinks: content.supportLinks,
            nextUrl: reading.proceedUrl ?? reading.continuationUrl ?? nextUrl,
            chapters: parts.length > 0 ? parts.map(({ title }) => ({ title, url: null })) : chapters,
            elapsedMs: performance.now() - start,
        };
    });
}
