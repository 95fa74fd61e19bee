import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createClock } from '@/utils/clock';

import { connectProviders } from './connect';
import { SAMPLES_PER_CHARACTER, sampleAt } from './testing/provider-replies';
import { BAD_KEY, GOOD_KEY, startProviderServer } from './testing/provider-server';

const QUESTION = { model: 'm-1', instructions: 'Name them.', input: '“Où?”', schema: { type: 'object' } };
const TEXT = 'Où est le phare, Aelwyn?';

let server;
beforeEach(async () => void (server = await startProviderServer()));
afterEach(() => server.close());

const connect = () => connectProviders(server.network);
const ask = (provider, key = GOOD_KEY) => connect().languageModel(provider, key).askForJson(QUESTION);

async function speak(key = GOOD_KEY, signal = new AbortController().signal) {
    const pieces = [];
    const segment = { text: TEXT, voiceId: 'id-Ada', language: 'fr-CA' };
    for await (const piece of connect().voiceService(key).speak(segment, signal)) {
        pieces.push(piece);
    }
    return pieces;
}

describe.each([
    { name: 'OpenAI', call: (key) => ask('openai', key), badKey: 'Incorrect API key provided: (hidden)' },
    { name: 'Anthropic', call: (key) => ask('anthropic', key), badKey: 'API key is invalid.' },
    { name: 'Gemini', call: (key) => ask('gemini', key), badKey: 'API key not valid.' },
    { name: 'ElevenLabs', call: speak, badKey: 'Invalid API key: (hidden)' },
])('$name', ({ name, call, badKey }) => {
    test('a bad key gives the provider’s message, without the key', async () => {
        await expect(call(BAD_KEY)).rejects.toMatchObject({ kind: 'key', message: `${name}: ${badKey}` });
    });

    test.each([
        // Gemini answers the same for a spent quota as for a rate limit.
        ['quota', name === 'Gemini' ? 'busy' : 'quota', /quota|credit/],
        ['rateLimit', 'busy', /Rate limit|Too many/],
        ['refusal', name === 'ElevenLabs' ? 'other' : 'reply', /declined|not allowed/],
        ['cutStream', 'reply', /cut off/],
    ])('%s is told apart', async (fault, kind, message) => {
        server.faults.push(fault);
        await expect(call(GOOD_KEY)).rejects.toMatchObject({ kind, message: expect.stringMatching(message) });
    });

    test('silence times out with no timer firing, and the request is dropped', async () => {
        let time = 0;
        server.network.clock = createClock(() => time);
        server.faults.push('silence');
        const failure = call(GOOD_KEY).catch((error) => error);
        await vi.waitUntil(() => server.paid().length > 0, 5000);
        time += 300_000;
        server.network.clock.wake();
        expect(await failure).toMatchObject({ kind: 'timeout', message: `${name} took too long to answer.` });
        await vi.waitUntil(() => server.paid()[0].signal.aborted, 5000);
    });

    test('the key is in no address or body, and follows no redirect', async () => {
        server.faults.push('redirect');
        await expect(call(GOOD_KEY)).rejects.toThrow(`${name} could not be reached.`);
        expect(server.requests).toHaveLength(1);
        expect(JSON.stringify(server.requests)).not.toContain(GOOD_KEY);
    });

    test('offline, it says so, and not what the platform said', async () => {
        server.network.fetch = () => Promise.reject(new Error(`Bad header ${GOOD_KEY}`));
        server.network.isOnline = async () => false;
        await expect(call(GOOD_KEY)).rejects.toMatchObject({ kind: 'offline', message: 'Offline.' });
    });
});

describe.each([
    ['openai', ['gpt-5-mini', 'gpt-5']],
    ['anthropic', ['claude-haiku', 'claude-opus']],
    ['gemini', ['gemini-2.5-flash', 'gemini-2.5-pro']],
])('the language model %s', (provider, ids) => {
    test('lists the models that answer in JSON, a cheap one first', async () => {
        const models = await connect().languageModel(provider, GOOD_KEY).listModels();
        expect(models.map(({ id }) => id)).toEqual(ids);
    });

    test('gives the answer whole, however its bytes arrive', async () => {
        server.answer = JSON.stringify({ name: '灯台守'.repeat(200) });
        expect(await ask(provider)).toBe(server.answer);
        expect(JSON.stringify(server.paid()[0].body)).toContain('“Où?”');
    });

    test('rejects an answer that ran out of tokens', async () => {
        server.faults.push('cutOff');
        await expect(ask(provider)).rejects.toThrow('The model’s answer was cut off.');
    });
});

describe('the voice service', () => {
    test('lists every page of voices', async () => {
        const voices = await connect().voiceService(GOOD_KEY).listVoices();
        expect(voices.map(({ name }) => name)).toEqual(['Ada', 'Ben', 'Cleo', 'Dov', 'Nell']);
        expect(voices[4]).toMatchObject({ id: 'id-Nell', description: 'female, middle aged', narrates: true });
    });

    test.each([false, true])('joins samples split at odd bytes, and times them (restarting: %s)', async (restart) => {
        server.timesRestart = restart;
        const pieces = await speak();
        expect(pieces.flatMap(({ samples }) => [...samples]).map((sample) => Math.round(sample * 32_767))).toEqual(
            Array.from({ length: TEXT.length * SAMPLES_PER_CHARACTER }, (_, at) => sampleAt(at) || 0),
        );
        expect(pieces.flatMap(({ characters }) => characters.map(({ from }) => from))).toEqual(
            [...TEXT].map((_, at) => expect.closeTo(at * 0.04, 5)),
        );
        expect(server.paid()[0].body).toEqual({ text: TEXT, model_id: 'eleven_flash_v2_5', language_code: 'fr' });
    });

    test('sends nothing once it is called off', async () => {
        await expect(speak(GOOD_KEY, AbortSignal.abort())).rejects.toThrow();
        expect(server.requests).toEqual([]);
    });
});
