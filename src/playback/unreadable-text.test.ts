import { describe, expect, test } from 'vitest';

import { narrator } from '@/narration/testing/narrate';

import { unreadableAt } from './reading/unreadable';
import { createWorld } from './testing/listening-world';

const CHINESE = '天色渐渐暗了下来，少年背着长剑走进了山谷。他抬头看了看远处的灯火，心中忽然有些不安。';
const RUSSIAN = 'Солнце уже садилось за холмы, когда мальчик вошёл в долину.';
const JAPANESE = '少年は長い剣を背負って、ゆっくりと谷へ入っていった。';
const ENGLISH = 'The boy walked into the valley with his sword. He did not look behind him.';

const paragraphs = (text, count) => Array(count).fill(text).join('\n\n');
const misread = (text, encoding) => new TextDecoder(encoding).decode(new TextEncoder().encode(text));
const lost = (text) => text.replace(/\p{L}/gu, '\ufffd');

const GARBLED = {
    'UTF-8 read as GBK': misread(paragraphs(CHINESE, 12), 'gbk'),
    'UTF-8 read as Big5': misread(paragraphs(CHINESE, 12), 'big5'),
    'replacement characters': lost(paragraphs(RUSSIAN, 20)),
    'another script': paragraphs(RUSSIAN, 20),
};

describe.each(['kristin', 'system'])('with the voice %s', (voiceId) => {
    async function listenTo(texts) {
        const world = await createWorld({ voiceId, texts, narrator, blockMs: 50 });
        await world.play();
        await world.until(() => ['paused', 'ended'].includes(world.state().status));
        await world.run(1);
        return world;
    }

    test.each(Object.keys(GARBLED))('a chapter of %s stops the reading, and is not marked as read', async (kind) => {
        const world = await listenTo([ENGLISH, GARBLED[kind], ENGLISH]);
        expect(world.state()).toMatchObject({ chapter: { id: 's-1' }, error: expect.stringMatching(/garbled/) });
        const saved = await Promise.all(['s-0', 's-1', 's-2'].map(world.saved));
        expect(saved.map(({ status }) => status)).toEqual(['read', 'unread', 'unread']);
    });

    test.each(Object.keys(GARBLED))('reading stops where %s begins, and goes on after it by a tap', async (kind) => {
        const text = `${ENGLISH}\n\n${GARBLED[kind]}\n\n${ENGLISH}`;
        const world = await listenTo([text]);
        expect(world.ear.latest().text).toBe('He did not look behind him.');
        expect((await world.saved('s-0')).positionChar).toBe(ENGLISH.length);

        world.player.seek(text.lastIndexOf('The boy'), { play: true });
        await world.untilStatus('ended');
        expect(world.state().error).toBeNull();
    });

    test.each([CHINESE, lost(RUSSIAN)])('one line of %s is passed with one notice', async (line) => {
        const world = await listenTo([[ENGLISH, line, ENGLISH, line, ENGLISH].join('\n\n')]);
        expect(world.state().status).toBe('ended');
        expect(world.notices).toEqual([expect.stringMatching(/can’t read a line/)]);
    });
});

test.each([
    ['a gloss', 'He drew on his qi (气) and struck.', 'en'],
    ['a drawn face', '¯\\_(ツ)_/¯', 'en'],
    ['styled letters', 'ＷＡＲＮＩＮＧ 𝐃𝐚𝐧𝐠𝐞𝐫', 'en'],
    ['lost accents', 'Le gar\ufffdon \ufffdtait d\ufffdj\ufffd parti.', 'fr'],
    ['the story’s own script', paragraphs(CHINESE, 12), 'zh'],
])('%s counts as readable', (_, text, language) => {
    expect(unreadableAt({ text, marks: [] }, 0, language)).toBeNull();
});

test('text that is marked as unspoken is not missed', () => {
    const marks = [{ kind: 'unspoken', start: 0, end: CHINESE.length }];
    expect(unreadableAt({ text: CHINESE, marks }, 0, 'en')).toBeNull();
    expect(unreadableAt({ text: CHINESE, marks: [] }, 0, 'en')).toBe('long');
});

test.each([
    ['Chinese', CHINESE, 4, 5],
    ['Japanese', JAPANESE, 5.5, 7],
    ['English', ENGLISH, 15, 16],
])('time left in %s starts from that script’s pace, whatever the story is labelled', async (_, text, least, most) => {
    const world = await createWorld({ texts: [null], downloaded: [paragraphs(text, 5)], narrator });
    await world.play({ play: false });
    await world.until(() => world.state().chapter?.text);
    expect(world.state().charactersPerSecond).toBeGreaterThan(least);
    expect(world.state().charactersPerSecond).toBeLessThan(most);
});
