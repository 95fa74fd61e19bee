import type { Clock } from '@/utils/clock';
import { withDeadline } from '@/utils/deadline';

import type { InstalledVoice, SystemSpeech } from './system-speech';

/** The voice id that means "the best voice on this device for the story's language". */
export const BEST_SYSTEM_VOICE = 'system';

// An Android engine that failed to start never answers.
const LISTING_DEADLINE_MS = 5000;
const LISTING_LIFE_MS = 60_000;

export type SystemVoices = {
    /** The on-device voices for a language, best first. */
    forLanguage(language: string): Promise<InstalledVoice[]>;
};

export function systemVoiceId(voice: InstalledVoice): string {
    return `${BEST_SYSTEM_VOICE}:${voice.identifier}`;
}

function subtags(language: string): string[] {
    return language.toLowerCase().split(/[-_]/);
}

// Codes that Android's engines still report for these languages, and the spoken forms of written Chinese.
const SAME_LANGUAGE: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', tl: 'fil', cmn: 'zh', yue: 'zh' };

function primaryLanguage(language: string): string {
    const primary = subtags(language)[0] ?? '';
    return SAME_LANGUAGE[primary] ?? primary;
}

function isCantonese(locale: string): boolean {
    return /^(yue|zh.*[-_](hk|mo))/i.test(locale);
}

/** `homeLocale` settles the accent where the story names no region. */
export function rankVoices(voices: readonly InstalledVoice[], language: string, homeLocale: string): InstalledVoice[] {
    const primary = primaryLanguage(language);
    const regions = [language, homeLocale, `${primary}-${USUAL_REGIONS[primary] ?? primary}`]
        .filter((locale) => primaryLanguage(locale) === primary)
        .flatMap((locale) => subtags(locale).slice(1));

    const wantsCantonese = isCantonese(language) || isCantonese(homeLocale);

    function score(voice: InstalledVoice): number {
        const tags = subtags(voice.language).slice(1);
        const place = regions.findIndex((region) => tags.includes(region));
        // Mandarin and Cantonese share a script, but a listener of one cannot follow the other.
        const isUnderstood = isCantonese(voice.language) === wantsCantonese;
        return (isUnderstood ? 1000 : 0) + voice.quality * 10 + (place < 0 ? 0 : regions.length - place);
    }

    return voices
        .filter((voice) => voice.isOnDevice && primaryLanguage(voice.language) === primary)
        .map((voice) => ({ voice, score: score(voice) }))
        .sort((a, b) => b.score - a.score || a.voice.name.length - b.voice.name.length)
        .map(({ voice }) => voice);
}

/** For most other languages the home country's code is the language's own, as in fr-FR. */
const USUAL_REGIONS: Record<string, string> = { en: 'us', zh: 'cn', pt: 'br' };

export function createSystemVoices(speech: SystemSpeech, clock: Clock, homeLocale: () => string): SystemVoices {
    let listing: { voices: Promise<InstalledVoice[]>; madeAt: number } | null = null;

    async function list(): Promise<InstalledVoice[]> {
        const voices = await withDeadline(clock, LISTING_DEADLINE_MS, speech.listVoices()).catch(() => undefined);
        if (!voices?.length) {
            listing = null;
        }
        return voices ?? [];
    }

    return {
        async forLanguage(language) {
            // The listener can install or remove a voice while the app runs.
            if (!listing || clock.now() - listing.madeAt > LISTING_LIFE_MS) {
                listing = { voices: list(), madeAt: clock.now() };
            }
            return rankVoices(await listing.voices, language, homeLocale());
        },
    };
}
