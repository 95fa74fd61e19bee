import { z } from 'zod';

import { idSchema, syncedFields, timestampSchema } from './record';

const offsetSchema = z.int().nonnegative();

/**
 * Formatting that plain text loses. A scene break covers a paragraph of decoration, `* * *` where the page had a rule.
 * Unspoken text, such as a ruby gloss, is shown but not read.
 */
const markSchema = z.object({
    kind: z.enum(['italic', 'bold', 'heading', 'sceneBreak', 'system', 'unspoken']),
    start: offsetSchema,
    end: offsetSchema,
});

const supportLinkSchema = z.object({ kind: z.string(), url: z.url({ protocol: /^https?$/ }) });

export const chapterContentSchema = z.object({
    /** Paragraphs, with one blank line between them. */
    text: z.string(),
    /** Sorted by `start`. No mark crosses a paragraph's end. */
    marks: z.array(markSchema),
    supportLinks: z.array(supportLinkSchema),
});

/**
 * A chapter without its content, as lists load it. It has two stamps so that fetching can never beat listening:
 * `updatedAt` covers `status` and `positionChar` and is 0 until someone listens, and `contentUpdatedAt` covers the rest.
 */
export const chapterSummarySchema = z.object({
    id: idSchema,
    storyId: idSchema,
    index: offsetSchema,
    title: z.string(),
    url: z.string().nullable(),
    /** The chapter's identity at its source: the site's id for it, else its address. */
    sourceKey: z.string(),
    fetchState: z.enum(['pending', 'ready', 'failed']),
    wordCount: offsetSchema,
    charCount: offsetSchema,
    status: z.enum(['unread', 'inProgress', 'read']),
    positionChar: offsetSchema,
    contentUpdatedAt: timestampSchema,
    ...syncedFields,
});

export type Mark = z.infer<typeof markSchema>;
export type SupportLink = z.infer<typeof supportLinkSchema>;
export type ChapterContent = z.infer<typeof chapterContentSchema>;
export type ChapterSummary = z.infer<typeof chapterSummarySchema> & {
    /** Why the last download failed on this device, in words for the listener. */
    fetchError: string | null;
};
export type Chapter = ChapterSummary & ChapterContent;
