import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from './password-length';

const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254, 'An email address can have at most 254 characters.')
    .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Type an email address, such as you@example.com.' }));

export const passwordSchema = z
    .string()
    .min(1, 'Type your password.')
    .max(1024, 'A password can have at most 1,024 characters.');

/** The rules of the sign-in form and of `POST /auth/signin`. `create` is explicit, so a typo makes no second account. */
export const credentialsSchema = z
    .object({ email: emailSchema, password: passwordSchema, create: z.boolean().default(false) })
    .refine(({ password, create }) => !create || password.length >= MIN_PASSWORD_LENGTH, {
        path: ['password'],
        error: `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
    });

export type Credentials = z.infer<typeof credentialsSchema>;
