import { afterAll, beforeEach, expect, test } from 'vitest';

import { sentencesOf } from '@/narration/testing/narrate';
import { GOOD_KEY, startProviderServer } from '@/services/providers/testing/provider-server';

import { CHARACTER_VOICES } from '../neural/voice-catalog';
import { createElevenLabs } from './elevenlabs';
import { localVoiceService } from './local-voice-service';
import { premiumVoiceOf } from './premium-casting';
import { createPremiumVoice } from './premium-voice';

const server = await startProviderServer();
const service = createElevenLabs(server.network, GOOD_KEY);
const account = { service, voices: await service.listVoices(), narratorId: 'id-Nell' };

afterAll(() => server.close());
beforeEach(() => void (server.requests.length = server.faults.length = 0));

async function say(text, { dictionary, signal = new AbortController().signal, ...setup } = {}) {
    const voice = createPremiumVoice({
        account: async () => account,
        hasConsent: () => true,
        castOf: async () => [],
        language: 'en',
        clock: { sleep: async () => {} },
        ...setup,
    });
    const request = { chapterId: 'c', sentence: sentencesOf(text, { dictionary })[0], voiceId: 'kristin' };
    const heard = { seconds: 0, words: [] };
    for await (const { samples, words } of voice.render(request, signal)) {
        heard.seconds += samples.length / 22_050;
        heard.words.push(...words.map(({ start, end, from }) => [text.slice(start, end), Number(from.toFixed(2))]));
    }
    return heard;
}

const sent = () => server.paid().map(({ path, body }) => [path.split('/')[3], body.text.trim()]);

test('the dictionary applies, and the times land on the written words', async () => {
    const dictionary = [{ term: 'Aelwyn', phonetic: 'EL-win', caseSensitive: false }];
    const { words } = await say('Aelwyn owed 120 coins.', { dictionary });
    const [[, text]] = sent();
    expect(text).toMatch(/^Ell?-?win owed one hundred (and )?twenty coins\.$/i);
    const secondsAt = (said) => expect.closeTo(text.indexOf(said) * 0.04);
    expect(words).toEqual([
        ['Aelwyn', 0],
        ['owed', secondsAt('owed')],
        ['120', secondsAt('one')],
        ['coins', secondsAt('coins')],
    ]);
});

test('a sentence is cut where its speaker changes, and its times run on', async () => {
    const character = { name: 'Tom', voiceId: 'bram', premiumVoiceId: null };
    const castOf = async () => [0, 18].map((start) => ({ start, end: start + 7, character }));
    const { words } = await say('“Stay,” Tom said, “here.”', { castOf });
    expect(sent()).toEqual([
        ['id-Ben', 'Stay,'],
        ['id-Nell', 'Tom said,'],
        ['id-Ben', 'here.'],
    ]);
    // 0.04 s a character, and a breath of 0.2 s at each comma.
    expect(words).toEqual([
        ['Stay', 0],
        ['Tom', 0.44],
        ['said', 0.6],
        ['here', 1.04],
    ]);
});

test('nothing is sent without consent', async () => {
    await expect(say('A secret.', { hasConsent: () => false })).rejects.toThrow('not allowed on this device');
    expect(server.requests).toEqual([]);
});

test('a spent quota is not tried again, and a rate limit is, once', async () => {
    server.faults.push('quota', 'rateLimit', undefined, 'rateLimit', 'rateLimit');
    await expect(say('One.')).rejects.toThrow(/out of credit, so the local voice.*exceeds your quota/);
    expect((await say('Two.')).seconds).toBeCloseTo(0.16);
    await expect(say('Three.')).rejects.toThrow('Too many concurrent requests.');
    expect(sent().map(([, text]) => text)).toEqual(['One.', 'Two.', 'Two.', 'Three.', 'Three.']);
});

test('a render that is called off ends without an error', async () => {
    const stop = new AbortController();
    const hasConsent = () => !stop.abort();
    expect(await say('Never mind.', { signal: stop.signal, hasConsent })).toEqual({ seconds: 0, words: [] });
});

test('the local stand-in gives its fixed audio through the same voice', async () => {
    const local = { service: localVoiceService, voices: await localVoiceService.listVoices(), narratorId: 'local' };
    expect(await say('Good then.', { account: async () => local })).toEqual({
        seconds: 1,
        words: [
            ['Good', 0],
            ['then', 0.5],
        ],
    });
});

test('characters differ from the narrator and each other, unless the listener chose otherwise', () => {
    const voiceOf = (voiceId, premiumVoiceId = null) => premiumVoiceOf({ voiceId, premiumVoiceId }, account);
    expect(CHARACTER_VOICES.slice(0, 4).map(({ id }) => voiceOf(id))).toEqual([
        'id-Ada',
        'id-Ben',
        'id-Cleo',
        'id-Dov',
    ]);
    expect(voiceOf('wren', 'id-Dov')).toBe('id-Dov');
    expect(voiceOf('wren', 'from-another-account')).toBe('id-Ada');
    expect(voiceOf('narrator')).toBe('id-Nell');
});
