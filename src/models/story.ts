import { z } from 'zod';

import { idSchema, syncedFields, timestampSchema } from './record';

export const storySchema = z.object({
    id: idSchema,
    title: z.string(),
    author: z.string().nullable(),
    sourceUrl: z.string().nullable(),
    sourceType: z.enum(['url', 'paste']),
    language: z.string(),
    /** Null follows the default voice in Settings. */
    voiceId: z.string().nullable(),
    autoImport: z.boolean(),
    lastCheckedAt: timestampSchema.nullable(),
    shelfIds: z.array(idSchema),
    speakerDetection: z.boolean(),
    premiumVoice: z.boolean(),
    currentChapterId: idSchema.nullable(),
    listenedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    ...syncedFields,
});

export type Story = z.infer<typeof storySchema>;

/** What this device's checks for new chapters found. It never syncs, so a check cannot overwrite a listener's edit. */
export type StoryChecks = { newChapterCount: number; failedCheckCount: number };

export type StorySummary = Story & StoryChecks & { chapterCount: number; readCount: number };
