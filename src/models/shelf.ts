import { z } from 'zod';

import { idSchema, syncedFields } from './record';

export const shelfNameSchema = z
    .string()
    .trim()
    .min(1, 'Give the shelf a name.')
    .refine((name) => [...name].length <= 40, 'A shelf name can have at most 40 characters.');

export const shelfSchema = z.object({ id: idSchema, name: shelfNameSchema, order: z.int(), ...syncedFields });

export type Shelf = z.infer<typeof shelfSchema>;
