import { z } from 'zod';

import { idSchema, syncedFields } from './record';

export const speakerMapSchema = z.object({
    chapterId: idSchema,
    /** The text that the offsets point into. A map whose chapter has changed since is ignored. */
    textHash: z.string(),
    segments: z.array(
        z.object({ startChar: z.int().nonnegative(), endChar: z.int().nonnegative(), speaker: z.string() }),
    ),
    characters: z.array(z.object({ name: z.string(), voiceId: z.string(), premiumVoiceId: z.string().nullable() })),
    ...syncedFields,
});

export type SpeakerMap = z.infer<typeof speakerMapSchema>;
