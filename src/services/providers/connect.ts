import { createElevenLabs } from '@/voices/premium/elevenlabs';

import type { Providers } from '../api-keys';
import { createAnthropic } from '../language-models/anthropic';
import { createGemini } from '../language-models/gemini';
import { createOpenAi } from '../language-models/openai';
import type { Network } from './provider-client';

const LANGUAGE_MODELS = { openai: createOpenAi, anthropic: createAnthropic, gemini: createGemini };

export function connectProviders(network: Network): Providers {
    return {
        languageModel: (provider, key) => LANGUAGE_MODELS[provider](network, key),
        voiceService: (key) => createElevenLabs(network, key),
    };
}
