import { fromBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { createProviderClient, type Network } from '@/services/providers/provider-client';

import { BYTES_PER_SAMPLE, decodePcm } from '../cache/pcm';
import { SAMPLE_RATE } from '../voice';
import type { PremiumVoiceChoice, VoiceService } from './voice-service';

/** It speaks many languages, and answers soonest. */
const MODEL = 'eleven_flash_v2_5';
const MOST_VOICE_PAGES = 10;

const voiceSchema = z.object({
    voice_id: z.string(),
    name: z.string().nullish(),
    category: z.string().nullish(),
    created_at_unix: z.number().nullish(),
    labels: z.record(z.string(), z.string().nullable()).nullish(),
});
const voicePageSchema = z.object({
    voices: z.array(voiceSchema),
    has_more: z.boolean(),
    next_page_token: z.string().nullish(),
});

const pieceSchema = z.object({
    audio_base64: z.string().transform((audio) => fromBase64(audio)),
    alignment: z
        .object({
            characters: z.array(z.string()),
            character_start_times_seconds: z.array(z.number()),
            character_end_times_seconds: z.array(z.number()),
        })
        .nullish(),
});

type Voice = z.infer<typeof voiceSchema>;

/** The ready-made voices come first, because every plan may use them. */
function compareVoices(a: Voice, b: Voice): number {
    return (
        Number(b.category === 'premade') - Number(a.category === 'premade') ||
        (a.created_at_unix ?? 0) - (b.created_at_unix ?? 0) ||
        (a.voice_id < b.voice_id ? -1 : 1)
    );
}

function toChoice({ voice_id: id, name, labels }: Voice): PremiumVoiceChoice {
    const traits = [labels?.gender, labels?.age, labels?.accent].filter(Boolean);
    return {
        id,
        name: name ?? id,
        description: traits.join(', ').replaceAll('_', ' '),
        gender: labels?.gender ?? null,
        narrates: /narrat/i.test(labels?.use_case ?? ''),
    };
}

export function createElevenLabs(network: Network, key: string): VoiceService {
    const client = createProviderClient(network, {
        provider: 'elevenlabs',
        address: 'https://api.elevenlabs.io',
        key,
        headers: { 'xi-api-key': key },
    });
    return {
        async listVoices() {
            const voices: Voice[] = [];
            let query = '';
            for (let count = 0; count < MOST_VOICE_PAGES; count++) {
                const page = await client.json({ path: `/v2/voices?page_size=100${query}` }, voicePageSchema);
                voices.push(...page.voices);
                if (!page.has_more || !page.next_page_token) {
                    break;
                }
                query = `&next_page_token=${encodeURIComponent(page.next_page_token)}`;
            }
            return voices.sort(compareVoices).map(toChoice);
        },
        async *speak({ text, voiceId, language }, signal) {
            const path = `/v1/text-to-speech/${encodeURIComponent(voiceId)}/stream/with-timestamps?output_format=pcm_${SAMPLE_RATE}`;
            // A word or two alone is easily taken for another language.
            const body = { text, model_id: MODEL, language_code: /^[a-z]{2}\b/.exec(language.toLowerCase())?.[0] };
            const pieces = client.jsonLines({ path, body, signal }, pieceSchema);
            let halfSample = new Uint8Array();
            let elapsed = 0;
            let latestStart = -1;
            for await (const { audio_base64: audio, alignment } of pieces) {
                const bytes = concatBytes(halfSample, audio);
                const wholeLength = bytes.length - (bytes.length % BYTES_PER_SAMPLE);
                const samples = decodePcm(bytes.subarray(0, wholeLength));
                halfSample = bytes.slice(wholeLength);

                const starts = alignment?.character_start_times_seconds ?? [];
                // The reference does not say whether times run on from piece to piece, or start again in each.
                const origin = starts[0] === 0 || starts[0]! < latestStart ? elapsed : 0;
                const characters = starts.map((start, at) => ({
                    character: alignment?.characters[at] ?? '',
                    from: origin + start,
                    to: origin + (alignment?.character_end_times_seconds[at] ?? start),
                }));
                latestStart = characters.at(-1)?.from ?? latestStart;
                elapsed += samples.length / SAMPLE_RATE;
                yield { samples, characters };
            }
        },
    };
}
