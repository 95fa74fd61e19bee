import { useEffect, useState } from 'react';

import { listSystemVoices } from '@/runtime/player';
import { showFailure } from '@/stores/notice-store';

import type { VoiceChoice } from './voice-options';

/** This device's voices for a language, best first. Null until they are known. */
export function useSystemVoices(language: string): VoiceChoice[] | null {
    const [listing, setListing] = useState<{ language: string; voices: VoiceChoice[] } | null>(null);
    useEffect(() => {
        listSystemVoices(language).then((installed) => {
            const voices = installed.map(({ id, name, language: locale }) => ({ id, name, description: locale }));
            setListing({ language, voices });
        }, showFailure);
    }, [language]);
    return listing?.language === language ? listing.voices : null;
}
