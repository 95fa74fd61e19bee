// eld exports `eld/extrasmall` to ES modules only, and the command line is loaded as CommonJS.
import { eld } from '../../../node_modules/eld/src/entries/static.extrasmall.js';

// The detector reads about 350 bytes. Taking them from all over the text outvotes a foreign epigraph or credit.
const SAMPLE_PLACES = [0.5, 0.3, 0.7, 0.1, 0.9];
const SAMPLE_LENGTH = 72;
const FEWEST_LATIN_CHARACTERS = 40;

function sampleOf(text: string): string {
    if (text.length <= SAMPLE_PLACES.length * SAMPLE_LENGTH) {
        return text;
    }
    const starts = SAMPLE_PLACES.map((place) => Math.floor((text.length - SAMPLE_LENGTH) * place));
    return starts.map((start) => text.slice(start, start + SAMPLE_LENGTH)).join(' ');
}

/** A two-letter code. `declared`, a page's own claim, is used only where the text is too short to tell. */
export function detectLanguage(text: string, declared?: string): string {
    const fallback = /^[a-z]{2}\b/i.exec(declared ?? '')?.[0].toLowerCase() ?? 'en';
    const isPlainAscii = (sample: string) => !/[\u00c0-\u1fff\u3040-\ud7af]/.test(sample);
    if (text.length < FEWEST_LATIN_CHARACTERS && isPlainAscii(text)) {
        return fallback;
    }
    const sample = sampleOf(text);
    const result = eld.detect(sample);
    if (result.language === 'ja' && !/[\u3041-\u30fa]/.test(sample)) {
        return fallback === 'ja' ? 'ja' : 'zh';
    }
    return result.language && (!isPlainAscii(sample) || result.isReliable()) ? result.language : fallback;
}
