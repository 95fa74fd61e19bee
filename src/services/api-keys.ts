import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LanguageModelProvider } from '@/models/settings';
import type { PremiumVoiceChoice, VoiceService } from '@/voices/premium/voice-service';

import type { LanguageModel, ModelChoice } from './language-models/language-model';
import { ProviderError } from './providers/provider-error';
import type { SecretStore } from './secret-store';

export type Providers = {
    languageModel(provider: LanguageModelProvider, key: string): LanguageModel;
    voiceService(key: string): VoiceService;
};

/** A key is stored with its provider, so that no setting can send it to another. A narrator belongs to the account. */
type Records = {
    languageModel: { provider: LanguageModelProvider; key: string };
    premiumVoice: { provider: 'elevenlabs'; key: string; narratorId: string };
};

export type KeyUse = keyof Records;

/** All that screens may know of the saved keys. Undefined until it has been read, and null where there is none. */
export type SavedKeys = { [Use in KeyUse]?: Omit<Records[Use], 'key'> | null };

export type PremiumAccount = { service: VoiceService; voices: PremiumVoiceChoice[]; narratorId: string };

export type ApiKeys = {
    saved: StoreApi<SavedKeys>;
    load(): Promise<void>;
    /** Saves the key only if the provider accepts it. With nothing typed, it tests the saved key. */
    testLanguageModelKey(provider: LanguageModelProvider, typed: string): Promise<ModelChoice[]>;
    testPremiumKey(typed: string): Promise<void>;
    chooseNarrator(narratorId: string): Promise<void>;
    remove(use: KeyUse): Promise<void>;
    languageModel(): Promise<LanguageModel>;
    premiumAccount(): Promise<PremiumAccount>;
};

const USE_NAMES: Record<KeyUse, string> = { languageModel: 'language-model', premiumVoice: 'premium voice' };

function keyToTest(typed: string, savedKey: string | undefined): string {
    const key = typed.replace(/[\u200b-\u200d\u2060]/g, '').trim() || savedKey;
    if (!key) {
        throw new Error('Paste a key first.');
    }
    if (!/^[!-~]{1,1000}$/.test(key)) {
        throw new Error('That is not a key. A key is one run of letters, digits and signs, with no spaces.');
    }
    return key;
}

export function createApiKeys(secrets: SecretStore, providers: () => Promise<Providers>): ApiKeys {
    const saved = createStore<SavedKeys>(() => ({}));
    let listed: { key: string; voices: PremiumVoiceChoice[] } | undefined;

    async function read<Use extends KeyUse>(use: Use): Promise<Records[Use] | null> {
        return JSON.parse((await secrets.get(`apiKey.${use}`)) ?? 'null') as Records[Use] | null;
    }

    async function need<Use extends KeyUse>(use: Use): Promise<Records[Use]> {
        const record = await read(use);
        if (!record) {
            throw new ProviderError('key', `No ${USE_NAMES[use]} key is saved. Add one in Settings, under API keys.`);
        }
        return record;
    }

    async function load(): Promise<void> {
        const [model, voice] = await Promise.all([read('languageModel'), read('premiumVoice')]);
        saved.setState({
            languageModel: model && { provider: model.provider },
            premiumVoice: voice && { provider: voice.provider, narratorId: voice.narratorId },
        });
    }

    async function write<Use extends KeyUse>(use: Use, record: Records[Use]): Promise<void> {
        await secrets.set(`apiKey.${use}`, JSON.stringify(record));
        await load();
    }

    async function listVoices(key: string): Promise<PremiumVoiceChoice[]> {
        const voices = await (await providers()).voiceService(key).listVoices();
        if (voices.length === 0) {
            throw new Error('This account has no voices.');
        }
        listed = { key, voices };
        return voices;
    }

    function narratorAmong(voices: PremiumVoiceChoice[], wantedId: string | undefined): string {
        return (voices.find(({ id }) => id === wantedId) ?? voices.find(({ narrates }) => narrates) ?? voices[0]!).id;
    }

    return {
        saved,
        load,
        async testLanguageModelKey(provider, typed) {
            const before = await read('languageModel');
            const key = keyToTest(typed, before?.provider === provider ? before.key : undefined);
            const models = await (await providers()).languageModel(provider, key).listModels();
            if (models.length === 0) {
                throw new Error('This key has no model that can find speakers.');
            }
            await write('languageModel', { provider, key });
            return models;
        },
        async testPremiumKey(typed) {
            const before = await read('premiumVoice');
            const key = keyToTest(typed, before?.key);
            const narratorId = narratorAmong(await listVoices(key), before?.narratorId);
            await write('premiumVoice', { provider: 'elevenlabs', key, narratorId });
        },
        chooseNarrator: async (narratorId) => write('premiumVoice', { ...(await need('premiumVoice')), narratorId }),
        async remove(use) {
            await secrets.remove(`apiKey.${use}`);
            listed = undefined;
            await load();
        },
        async languageModel() {
            const { provider, key } = await need('languageModel');
            return (await providers()).languageModel(provider, key);
        },
        async premiumAccount() {
            const { key, narratorId } = await need('premiumVoice');
            const voices = listed?.key === key ? listed.voices : await listVoices(key);
            const service = (await providers()).voiceService(key);
            return { service, voices, narratorId: narratorAmong(voices, narratorId) };
        },
    };
}
