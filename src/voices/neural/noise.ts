const POOL_SIZE = 8192;

/** Further out, the model was seldom trained, and the duration splines end at 5. */
const FURTHEST = 3;

let pool: Float32Array | undefined;

/** A well-mixed 32-bit number from two others. */
export function mix(seed: number, value: number): number {
    let bits = Math.imul(seed ^ value, 0x9e3779b1) + value;
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return (bits ^ (bits >>> 16)) >>> 0;
}

/** Normally distributed numbers, the same for the same seed. */
export function normalNumbers(count: number, seed: number): Float32Array {
    const uniform = (index: number) => (mix(seed, index) + 0.5) / 2 ** 32;
    const numbers = new Float32Array(count);
    for (let index = 0; index < count; index++) {
        const value = Math.sqrt(-2 * Math.log(uniform(2 * index))) * Math.cos(2 * Math.PI * uniform(2 * index + 1));
        numbers[index] = Math.max(-FURTHEST, Math.min(FURTHEST, value));
    }
    return numbers;
}

/** One row for each seed. The rows are copied out of one pool, because drawing 16,500 numbers a second needs a JIT. */
export function noiseRows(seeds: Uint32Array, width: number): Float32Array {
    pool ??= normalNumbers(POOL_SIZE, 1);
    const rows = new Float32Array(seeds.length * width);
    for (let row = 0; row < seeds.length; row++) {
        const start = seeds[row]! % (POOL_SIZE - width);
        rows.set(pool.subarray(start, start + width), row * width);
    }
    return rows;
}
