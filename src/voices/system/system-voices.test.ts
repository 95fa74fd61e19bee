import { expect, test } from 'vitest';

import { createClock } from '@/utils/clock';

import { createSystemVoices, rankVoices } from './system-voices';

const voice = (language, extra = {}) => ({
    identifier: language,
    name: language,
    language,
    isOnDevice: true,
    quality: 0,
    ...extra,
});
const VOICES = ['en-IN', 'en_GB', 'en-US', 'fr-CA', 'fr-FR', 'iw-IL', 'yue-HK', 'zh-CN', 'fil-PH'].map((language) =>
    voice(language),
);
const best = (language, home, voices = VOICES) =>
    rankVoices(voices, language, home).map(({ identifier }) => identifier);

test.each([
    ['en', 'de-DE', ['en-US', 'en-IN', 'en_GB']],
    ['en', 'en-GB', ['en_GB', 'en-US', 'en-IN']],
    ['EN-in', 'en-GB', ['en-IN', 'en_GB', 'en-US']],
    ['fr', 'en-CA', ['fr-FR', 'fr-CA']],
    ['he', 'en-US', ['iw-IL']],
    ['zh', 'en-US', ['zh-CN', 'yue-HK']],
    ['fi', 'en-US', []],
])('a story in %s, on a device set to %s', (language, home, expected) => {
    expect(best(language, home)).toEqual(expected);
});

test('Chinese is read in Mandarin, unless the story or the device asks for Cantonese', () => {
    const voices = [voice('yue'), voice('zh-HK', { quality: 2 }), voice('cmn')];
    expect(best('zh', 'en-US', voices)).toEqual(['cmn', 'zh-HK', 'yue']);
    expect(best('zh', 'zh-Hant-HK', voices)).toEqual(['zh-HK', 'yue', 'cmn']);
    expect(best('yue', 'en-US', voices)).toEqual(['zh-HK', 'yue', 'cmn']);
});

test('a better voice comes before the accent, a novelty last, and a network voice never', () => {
    const voices = [
        voice('en-US', { quality: -1 }),
        voice('en-AU', { quality: 1 }),
        voice('en-GB'),
        voice('en-CA', { quality: 2, isOnDevice: false }),
    ];
    expect(best('en', 'en-US', voices)).toEqual(['en-AU', 'en-GB', 'en-US']);
});

test('an engine that never answers has no voices, and is asked again next time', async () => {
    let time = 0;
    const clock = createClock(() => time);
    const answers = [new Promise(() => {}), Promise.resolve(VOICES)];
    const voices = createSystemVoices({ listVoices: () => answers.shift() }, clock, () => 'en-US');

    const first = voices.forLanguage('fr');
    time = 6000;
    clock.wake();
    expect(await first).toEqual([]);
    expect(await voices.forLanguage('fr')).toHaveLength(2);
});
