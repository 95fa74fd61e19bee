import { SAMPLE_RATE } from '../voice';
import type { VoiceService } from './voice-service';

const TONE = Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => 0.2 * Math.sin((2 * Math.PI * 220 * index) / SAMPLE_RATE),
);

/** The local stand-in. It calls no one, and says any text as the same second of tone. */
export const localVoiceService: VoiceService = {
    listVoices: async () => [{ id: 'local', name: 'Local stand-in', description: '', gender: null, narrates: true }],
    async *speak({ text }) {
        const characters = [...text].map((character, at, { length }) => ({
            character,
            from: at / length,
            to: (at + 1) / length,
        }));
        yield { samples: TONE, characters };
    },
};
