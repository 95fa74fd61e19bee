import { usualSeconds } from '../usual-pace';
import { readablePart } from './unreadable';

// No voice is five times as fast as it was asked to be.
const QUICKEST = 0.2;

/** The least time in which a voice can say the text at speed 1.0. One that is done sooner has not said it. */
export function leastSeconds(text: string, language: string): number {
    return (
        usualSeconds(
            readablePart(text, language)
                .replace(/[^\p{L}\p{N}]+/gu, ' ')
                .trim(),
        ) * QUICKEST
    );
}
