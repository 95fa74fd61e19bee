import type { LanguageModelProvider } from '@/models/settings';

export type Provider = LanguageModelProvider | 'elevenlabs';

export const LANGUAGE_MODEL_PROVIDERS: LanguageModelProvider[] = ['openai', 'anthropic', 'gemini'];

export const PROVIDER_NAMES: Record<Provider, string> = {
    openai: 'OpenAI',
    anthropic: 'Anthropic',
    gemini: 'Gemini',
    elevenlabs: 'ElevenLabs',
};
