import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createApiKeys } from './api-keys';
import { connectProviders } from './providers/connect';
import { BAD_KEY, GOOD_KEY, startProviderServer } from './providers/testing/provider-server';
import { createMemorySecretStore } from './secret-store';

const server = await startProviderServer();
afterAll(() => server.close());

let secrets, keys;
beforeEach(() => {
    server.requests.length = 0;
    secrets = createMemorySecretStore();
    vi.spyOn(secrets, 'set');
    keys = createApiKeys(secrets, async () => connectProviders(server.network));
});

test('a key that fails its test is not saved', async () => {
    await expect(keys.testLanguageModelKey('gemini', BAD_KEY)).rejects.toThrow('Gemini: API key not valid.');
    await expect(keys.testPremiumKey(BAD_KEY)).rejects.toThrow('ElevenLabs: Invalid API key');
    expect(secrets.set).not.toHaveBeenCalled();
    await expect(keys.languageModel()).rejects.toThrow('No language-model key is saved');
});

test('a failed test leaves the saved key in use', async () => {
    await keys.testLanguageModelKey('openai', GOOD_KEY);
    await expect(keys.testLanguageModelKey('anthropic', BAD_KEY)).rejects.toThrow();
    expect((await (await keys.languageModel()).listModels())[0].id).toBe('gpt-5-mini');
});

test('a key is taken as people paste it, and screens never see it again', async () => {
    await keys.testPremiumKey(`\ufeff\u00a0${GOOD_KEY}\u200b\r\n`);
    expect(keys.saved.getState()).toEqual({
        languageModel: null,
        premiumVoice: { provider: 'elevenlabs', narratorId: 'id-Nell' },
    });
});

test.each(['', 'two words', 'key\r\nHost: x', 'clé', 'k'.repeat(1001)])('%j is refused unsent', async (typed) => {
    await expect(keys.testLanguageModelKey('openai', typed)).rejects.toThrow(/Paste a key|not a key/);
    expect(server.requests).toEqual([]);
});

test('an empty field tests the saved key, but never with another provider', async () => {
    await keys.testLanguageModelKey('openai', GOOD_KEY);
    await keys.testLanguageModelKey('openai', '');
    await expect(keys.testLanguageModelKey('gemini', '')).rejects.toThrow('Paste a key first.');
    expect(server.requests.map(({ host }) => host)).toEqual(['api.openai.com', 'api.openai.com']);
});

test('the chosen narrator outlasts another test, and a removed key is gone', async () => {
    await keys.testPremiumKey(GOOD_KEY);
    await keys.chooseNarrator('id-Ben');
    await keys.testPremiumKey('');
    expect((await keys.premiumAccount()).narratorId).toBe('id-Ben');
    await keys.remove('premiumVoice');
    expect(await secrets.get('apiKey.premiumVoice')).toBeNull();
    await expect(keys.premiumAccount()).rejects.toThrow('No premium voice key is saved');
});
