import { z } from 'zod';

import { idSchema, syncedFields } from './record';

export const pronunciationSchema = z.object({
    term: z.string().trim().min(1, 'Type the word or phrase.').max(200, 'A term can have at most 200 characters.'),
    phonetic: z
        .string()
        .trim()
        .min(1, 'Type how it sounds, such as EL-win.')
        .max(400, 'A pronunciation can have at most 400 characters.'),
    caseSensitive: z.boolean(),
});

export const dictionaryEntrySchema = pronunciationSchema.extend({ id: idSchema, ...syncedFields });

export type Pronunciation = z.infer<typeof pronunciationSchema>;
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;
