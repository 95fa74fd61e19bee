import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

export type ScryptCost = { N: number; r: number; p: number };

/** One of OWASP's recommended settings: 32 MB of memory for each hash. */
export const SCRYPT_COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };

function derive(password: string, salt: string, cost: ScryptCost): Promise<Buffer> {
    return new Promise((resolve, reject) => {
        // Keyboards differ in how they compose accents.
        scrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 2 ** 28 }, (error, key) => {
            return error ? reject(error) : resolve(key);
        });
    });
}

/** The hash names its own cost, so the cost can rise without locking anyone out. */
export async function hashPassword(password: string, cost: ScryptCost): Promise<string> {
    const salt = randomBytes(16).toString('base64');
    const key = await derive(password, salt, cost);
    return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64')].join('$');
}

export async function matchesPassword(password: string, hash: string): Promise<boolean> {
    const [, N, r, p, salt = '', key = ''] = hash.split('$');
    const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(derived, Buffer.from(key, 'base64'));
}
