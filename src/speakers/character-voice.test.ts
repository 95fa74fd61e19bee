import { expect, test } from 'vitest';

import { createWorld, linesOf } from '@/playback/testing/listening-world';
import { changeCharacter, saveSpeakerMap } from '@/storage/speaker-storage';
import { createNeuralVoice } from '@/voices/neural/create-neural-voice';
import { sentenceOf, soundOf, take } from '@/voices/neural/testing/real-voice';

import { nodeModels } from '../../scripts/voices/node-models';
import { prepareVoice } from '../../scripts/voices/prepare-voice';
import { createCastReader } from './cast-reader';
import { createCharacterVoice } from './character-voice';

test('a map that arrives during playback, and then a changed voice, are heard from the next sentence', async () => {
    const world = await createWorld({ blockMs: 50, story: { speakerDetection: true } });
    const plain = { render: world.neural.render };
    const castOf = createCastReader(world.database);
    world.neural.render = createCharacterVoice(plain, castOf, ({ voiceId }) => voiceId).render;
    const chapter = await world.saved('s-0');
    await world.play();

    await world.untilHeard('c1s2');
    await saveSpeakerMap(world.database, chapter, async () => ({
        segments: [{ startChar: 0, endChar: chapter.text.indexOf('c1s6'), speaker: 'Mara' }],
        characters: [{ name: 'Mara', voiceId: 'wren', premiumVoiceId: null }],
    }));
    await world.untilHeard('c1s4');
    await changeCharacter(world.database, 's', 'Mara', { voiceId: 'odile' });
    await world.untilHeard('c2s1');

    const heard = world.ear.whole().filter(({ text }) => text.startsWith('c1s'));
    expect(world.firstWords(heard)).toEqual(linesOf(1));
    expect(heard.map(({ voice }) => voice)).toEqual(['kristin', 'kristin', 'wren', 'wren', 'odile', 'kristin']);
});

test('the neural engine says a man’s words in a man’s voice, within the narrator’s sentence', async () => {
    await Promise.all(['kristin', 'john'].map((id) => prepareVoice(id)));
    const text = '“Hold the rope and wait,” the old ferryman warned them.';
    const part = { start: 0, end: text.indexOf('”') + 1, character: { voiceId: 'bram' } };
    const voice = createCharacterVoice(
        createNeuralVoice(nodeModels()),
        async () => [part],
        ({ voiceId }) => voiceId,
    );
    const { samples, words, seconds } = await take(voice, await sentenceOf(text), { chapterId: 'c' });

    expect(words.map(({ start, end }) => text.slice(start, end))).toEqual(text.match(/\w+/g));
    const his = soundOf(samples, { from: 0, to: words[4].to });
    const hers = soundOf(samples, { from: words[5].from, to: seconds });
    expect(hers.pitch - his.pitch, 'semitones').toBeGreaterThan(3);
});
