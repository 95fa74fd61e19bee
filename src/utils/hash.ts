import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** 128 bits as hex, the same on every device. Stored ids are made with it, so it must never change. */
export function hashText(...parts: string[]): string {
    return bytesToHex(sha256(utf8ToBytes(parts.join('\n')))).slice(0, 32);
}
