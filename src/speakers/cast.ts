import type { SpeakerMap } from '@/models/speaker-map';
import { CHARACTER_VOICES } from '@/voices/neural/voice-catalog';

export type Character = SpeakerMap['characters'][number];
export type Speaker = { name: string; gender: 'female' | 'male' | 'unknown' };

/** As a character's `voiceId`: whichever voice reads the story. */
export const NARRATOR_VOICE = 'narrator';

/** Names that differ only in case are one character. */
export function characterKey(name: string): string {
    return name.normalize('NFC').toLowerCase();
}

/** Those already in the cast keep their voices. A newcomer gets the least used voice of their gender. */
export function castSpeakers(speakers: Speaker[], cast: (Character & { chapterCount: number })[]): Character[] {
    const known = new Map(cast.map((member) => [characterKey(member.name), member]));
    const uses = new Map<string, number>();
    const use = (voiceId: string, count: number) => uses.set(voiceId, (uses.get(voiceId) ?? 0) + count);
    // Counted by chapters, so that a lead's voice is the last to be shared.
    cast.forEach(({ voiceId, chapterCount }) => use(voiceId, chapterCount));

    return speakers.map(({ name, gender }) => {
        const member = known.get(characterKey(name));
        if (member) {
            return { name, voiceId: member.voiceId, premiumVoiceId: member.premiumVoiceId };
        }
        const voiceId = CHARACTER_VOICES.filter((voice) => gender === 'unknown' || voice.gender === gender)
            .map(({ id }) => id)
            .reduce((best, id) => ((uses.get(id) ?? 0) < (uses.get(best) ?? 0) ? id : best));
        use(voiceId, 1);
        return { name, voiceId, premiumVoiceId: null };
    });
}
