import { z } from 'zod';

import { chapterContentSchema, chapterSummarySchema } from '@/models/chapter';
import { dictionaryEntrySchema } from '@/models/dictionary-entry';
import { idSchema, timestampSchema } from '@/models/record';
import { shelfSchema } from '@/models/shelf';
import { speakerMapSchema } from '@/models/speaker-map';
import { storySchema } from '@/models/story';

export const MAX_RECORDS_PER_REQUEST = 500;
export const MAX_PUSH_BYTES = 64 * 2 ** 20;
/** A stamp further ahead of the server's clock than this would beat edits that are yet to be made. */
export const MAX_STAMP_LEAD_MS = 5 * 60_000;

const keySchema = idSchema.regex(/^[^\p{Cc}\p{Cs}]+$/u, 'An id cannot hold control characters.');

function recordOf<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, fields: z.ZodObject<Shape>) {
    return fields.extend({ kind: z.literal(kind), id: keySchema, updatedAt: timestampSchema });
}

const ofStory = { storyId: keySchema };

/** A chapter travels as three records, so that listening, renumbering and fetching never overwrite one another. */
export const syncRecordSchema = z.discriminatedUnion('kind', [
    recordOf('story', storySchema.omit({ lastCheckedAt: true, deleted: true })),
    recordOf('storyTombstone', z.object({})),
    recordOf(
        'chapter',
        chapterSummarySchema
            .pick({ index: true, title: true, url: true, sourceKey: true, deleted: true })
            .extend(ofStory),
    ),
    recordOf('chapterProgress', chapterSummarySchema.pick({ status: true, positionChar: true }).extend(ofStory)),
    recordOf(
        'chapterText',
        chapterSummarySchema
            .pick({ wordCount: true, charCount: true })
            .extend({ ...ofStory, ...chapterContentSchema.shape }),
    ),
    recordOf('speakerMap', speakerMapSchema.omit({ chapterId: true }).extend(ofStory)),
    recordOf('shelf', shelfSchema),
    recordOf('shelfMerge', z.object({ intoId: keySchema })),
    recordOf('dictionaryEntry', dictionaryEntrySchema),
]);

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type Kind = SyncRecord['kind'];
export type RecordOf<Wanted extends Kind> = Extract<SyncRecord, { kind: Wanted }>;

export const pushSchema = z.object({
    since: timestampSchema.default(0),
    // The count comes first, so that an overlong list is refused before its records are looked at.
    records: z
        .array(z.unknown())
        .max(MAX_RECORDS_PER_REQUEST, `A push can carry at most ${MAX_RECORDS_PER_REQUEST} records.`)
        .pipe(z.array(syncRecordSchema)),
});

/** `since` is what to send next, `more` says that a pull from there has something, and `now` is the server's clock. */
export const pushReplySchema = z.object({ since: timestampSchema, more: z.boolean(), now: timestampSchema });
export const pullReplySchema = pushReplySchema.extend({ records: z.array(syncRecordSchema) });
export const signInReplySchema = z.object({ token: z.string(), accountId: z.string(), email: z.string() });

export type Push = z.infer<typeof pushSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;

/** Both records must be the schema's output, which fixes the order of their fields. */
export function supersedes(incoming: SyncRecord, held: SyncRecord): boolean {
    if (incoming.updatedAt !== held.updatedAt) {
        return incoming.updatedAt > held.updatedAt;
    }
    return JSON.stringify(incoming) > JSON.stringify(held);
}

export function describeProblem({ issues: [issue] }: z.ZodError): string {
    return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
