import { describe, expect, test } from 'vitest';

import { ImportError } from '@/import/import-error';
import { deleteStory } from '@/storage/delete-story';
import { savePosition } from '@/storage/progress-storage';
import { putRow } from '@/storage/rows';
import { editStory, getStory, setCurrentChapter } from '@/storage/story-storage';
import { addTestStory } from '@/storage/testing/test-library';

import { createWorld, linesOf, storeText } from './testing/listening-world';
import { chapterText } from './testing/test-voices';

async function playing(options = {}, until = 'c1s1') {
    const world = await createWorld({ blockMs: 50, ...options });
    await world.play();
    await world.untilHeard(until);
    await world.run(0.1);
    return world;
}

async function addChapter(database, index, text) {
    const id = `s-${index}`;
    const row = { id, storyId: 's', index, title: `Chapter ${index + 1}`, sourceKey: id, contentUpdatedAt: 1 };
    await database.write(['chapters'], (tx) => putRow(tx, 'chapters', { ...row, fetchState: 'pending' }));
    await storeText(database, id, text);
}

describe('opening', () => {
    test('without playing shows the saved sentence, makes no sound and writes nothing', async () => {
        const world = await createWorld();
        await savePosition(world.database, 's-1', chapterText(2, 6).indexOf('c2s3') + 7);
        await setCurrentChapter(world.database, 's', 's-1');
        await world.play({ play: false });
        expect(world.highlighted()).toBe('c2s3 goes on like this');
        expect(world.state()).toMatchObject({ status: 'paused', hasPrevious: true, hasNext: true });

        await world.play({ chapterId: 's-2', offset: chapterText(3, 6).length - 3, play: false });
        expect(world.highlighted()).toBe('c3s6 goes on like this');
        world.player.close();
        await world.run(1);
        expect([world.ear.heard, world.device.shown()]).toEqual([[], null]);
        expect(await world.saved('s-2')).toMatchObject({ status: 'unread', positionChar: 0 });
        expect((await getStory(world.database, 's')).currentChapterId).toBe('s-1');
    });

    test('another place is marked at once, so that no screen shows the old one meanwhile', async () => {
        const world = await playing();
        void world.player.open({ storyId: 's', play: true });
        expect(world.state().isOpening).toBe(false);
        void world.player.open({ storyId: 's', chapterId: 's-2', play: true });
        expect(world.state()).toMatchObject({ isOpening: true, chapter: { id: 's-0' } });
        await world.untilHeard('c3s1');
        expect(world.state()).toMatchObject({ isOpening: false, chapter: { id: 's-2' } });

        await world.play({ storyId: 'gone' });
        expect(world.state()).toMatchObject({ isOpening: false, error: 'That story is no longer in the library.' });
    });

    test('to play makes it the chapter that the next launch comes back to, before any sound', async () => {
        const world = await createWorld({ texts: [chapterText(1, 6), null] });
        await world.play({ chapterId: 's-1' });
        await world.run(0.1);
        expect(world.ear.heard).toEqual([]);
        expect((await getStory(world.database, 's')).currentChapterId).toBe('s-1');
    });

    test('the story that is playing does not disturb it', async () => {
        const world = await playing();
        await world.play({ play: false });
        await world.play({ chapterId: 's-0' });
        await world.untilHeard('c1s3');
        expect(world.firstWords()).toEqual(['Chapter', ...linesOf(1, 1, 3)]);
    });

    test('a story whose current chapter was finished goes on with the next', async () => {
        const world = await createWorld();
        await savePosition(world.database, 's-0', chapterText(1, 6).length);
        await world.play();
        expect(world.state().chapter.id).toBe('s-1');
        await world.play({ chapterId: 's-0' });
        expect(world.state().position).toBe(0);
    });

    test('a finished chapter that is begun again is where the next launch starts, and stays read', async () => {
        const world = await playing({}, 'c2s1');
        world.player.previousChapter();
        await world.run(0.2);
        world.player.close();
        await world.play({ play: false });
        expect(world.highlighted()).toMatch(/^c1s1/);
        expect((await world.saved('s-0')).status).toBe('read');
    });

    test('a chapter whose text arrives while it is being opened is played', async () => {
        const world = await createWorld({ texts: [null] });
        const { all } = world.database;
        world.download = async () => {};
        world.database.all = async (...query) => {
            world.database.all = all;
            await storeText(world.database, 's-0', chapterText(1, 1));
            return all(...query);
        };
        await world.play({ chapterId: 's-0' });
        await world.untilHeard('c1s1');
        expect(world.firstWords()).toEqual(['Chapter', 'c1s1']);
    });

    test('another story saves the place in the first', async () => {
        const world = await playing({}, 'c1s3');
        await addTestStory(world.database, 't', [chapterText(9, 2)]);
        await world.play({ storyId: 't' });
        await world.untilHeard('c9s1');
        expect((await world.saved('s-0')).positionChar).toBe(chapterText(1, 6).indexOf('c1s3'));
    });

    test('a story that is gone gives an error, and a pause during an open is obeyed', async () => {
        const world = await createWorld();
        await world.play({ storyId: 'gone' });
        expect(world.state()).toMatchObject({ status: 'idle', error: 'That story is no longer in the library.' });

        const opening = world.play();
        expect(world.state().status).toBe('waiting');
        world.player.pause();
        await opening;
        await world.run(1);
        expect([world.state().status, world.state().error, world.device.isAwake()]).toEqual(['paused', null, false]);
    });

    test('a title that the text repeats is said once, and a chapter with nothing to say is passed', async () => {
        const world = await playing({ texts: ['CHAPTER 1\n\nc1s1 is all.', '* * *', chapterText(3, 1)] });
        await world.untilStatus('ended');
        expect(world.ear.texts().slice(0, -1)).toEqual([
            'CHAPTER 1',
            'c1s1 is all',
            'Chapter 2',
            'Chapter 3',
            'c3s1 goes on like this',
        ]);
    });
});

describe('skipping', () => {
    test('is exact in rendered sound, both ways, and renders nothing again', async () => {
        const world = await playing({ texts: [chapterText(1, 30)] }, 'c1s10');
        await world.run(0.6);
        const { requestCount } = world.neural;
        const then = world.simulation.now() - 15_000;
        const line = world.ear.heard.findLast(({ from }) => from <= then);
        world.player.skip(-15);
        await world.run(0.1);
        expect(world.ear.latest()).toMatchObject({ text: line.text, firstWord: Math.floor((then - line.from) / 350) });

        world.player.skip(15);
        await world.run(0.1);
        expect(world.ear.latest().text).toMatch(/^c1s10 /);
        expect(world.neural.requestCount).toBe(requestCount);
    });

    test.each(['kristin', 'system'])('crosses chapter ends with the %s voice', async (voiceId) => {
        const world = await playing({ voiceId, texts: [chapterText(1, 12), chapterText(2, 12)] }, 'c1s10');
        world.player.skip(15);
        await world.run(0.3);
        expect(world.highlighted()).toMatch(/^c2s[3-8] /);

        world.player.skip(-15);
        await world.run(0.3);
        expect(world.highlighted()).toMatch(/^c1s(9|10|11) /);
    });

    test('stops at the start of the story, and ends it at the end', async () => {
        const world = await playing({ voiceId: 'system', texts: [chapterText(1, 4)] }, 'c1s2');
        world.player.skip(-15);
        await world.untilHeard('c1s1');
        world.player.skip(15);
        await world.untilStatus('ended');
        expect(world.firstWords().slice(-2)).toEqual(['c1s1', 'That']);
    });

    test('goes by the pace that was measured, where nothing is rendered', async () => {
        // Each of these sentences lasts about 2 s, at 26 characters a second.
        const world = await playing(
            { voiceId: 'system', texts: [chapterText(1, 200, 'lengthening unhurried interminable phrases')] },
            'c1s100',
        );
        expect(world.state().charactersPerSecond).toBeGreaterThan(23);
        world.player.skip(15);
        await world.run(0.3);
        expect(world.highlighted()).toMatch(/^c1s10[78] /);
    });

    test('several presses of Next in a row each count', async () => {
        const world = await playing();
        world.player.nextChapter();
        world.player.nextChapter();
        world.player.nextChapter();
        await world.untilHeard('c3s1');
        expect(await world.saved('s-1')).toMatchObject({ status: 'unread' });
    });
});

describe('the sleep timer', () => {
    test('pauses after its minutes', async () => {
        const world = await playing({ texts: [chapterText(1, 60)] });
        world.player.setSleepTimer({ minutes: 1 });
        await world.run(59.9);
        expect(world.state().status).toBe('playing');
        await world.run(0.2);
        expect(world.state()).toMatchObject({ status: 'paused', sleepTimer: null });
    });

    test.each(['kristin', 'system'])('pauses at the end of the chapter with the %s voice', async (voiceId) => {
        const world = await playing({ voiceId });
        world.player.setSleepTimer('chapter');
        await world.untilStatus('paused');
        await world.run(5);
        expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', ...linesOf(1)]);
        expect((await world.saved('s-0')).status).toBe('read');

        world.player.play();
        await world.untilHeard('c2s1');
        expect(world.ear.texts().slice(7, -1)).toEqual(['Chapter 2']);
    });
});

describe('a preview', () => {
    test('holds the story, tries the unsaved entry, and lets the story go on', async () => {
        const world = await playing({}, 'c1s2');
        const pronunciation = { term: 'Aelwyn', phonetic: 'ELwin', caseSensitive: false };
        void world.player.preview({ text: 'Aelwyn', pronunciation, voiceId: 'system:en-plain' });
        await world.untilHeard('c1s3');
        expect(world.firstWords().slice(2)).toEqual(['c1s2', 'ELwin', 'c1s2', 'c1s3']);
        expect(world.ear.heard[3].voice).toBe('en-plain');
        expect(world.ear.overlaps).toEqual([]);
    });

    test('needs no story, and gives way to a later one', async () => {
        const world = await createWorld();
        const first = world.player.preview({ text: 'The first of two' });
        await world.run(0.5);
        const second = world.player.preview({ text: 'Second', voiceId: 'john' });
        await world.run(3);
        await Promise.all([first, second]);
        expect(world.ear.whole()).toMatchObject([{ text: 'Second', voice: 'john' }]);
        expect([world.state().status, world.device.isAwake()]).toEqual(['idle', false]);
    });
});

describe('following the library', () => {
    test.each([
        ['kristin', 'system', 'en-good'],
        ['system', 'john', 'john'],
        ['system', 'system:en-plain', 'en-plain'],
    ])('a change from the %s voice to %s applies from the next sentence', async (voiceId, next, heardAs) => {
        const world = await playing({ voiceId });
        await editStory(world.database, 's', { voiceId: next });
        await world.untilHeard('c1s4');
        const [, first, ...rest] = world.ear.whole();
        expect(first.voice).not.toBe(heardAs);
        expect(rest).toMatchObject(
            linesOf(1, 2, 3).map((word) => ({ text: `${word} goes on like this`, voice: heardAs })),
        );
    });

    test('a chapter that arrives during the last one is read, and one that arrives later is next for Play', async () => {
        const world = await playing({ texts: [chapterText(1, 2)] });
        await addChapter(world.database, 1, chapterText(2, 1));
        await world.untilStatus('ended');
        await addChapter(world.database, 2, chapterText(3, 1));
        await world.run(0.1);
        expect(world.state().hasNext).toBe(true);

        world.player.play();
        await world.untilHeard('c3s1');
        expect(world.firstWords()).toEqual(['Chapter', 'c1s1', 'c1s2', 'Chapter', 'c2s1', 'That', 'Chapter', 'c3s1']);
    });

    test('the end is not announced while chapters are still being found', async () => {
        const world = await playing({ texts: [chapterText(1, 1)] });
        world.isFindingChapters = true;
        await world.run(20);
        await addChapter(world.database, 1, chapterText(2, 1));
        await world.untilHeard('c2s1');
        expect(world.firstWords()).toEqual(['Chapter', 'c1s1', 'Chapter', 'c2s1']);
    });

    test('new text for the next chapter replaces what was rendered from the old', async () => {
        const world = await playing({}, 'c1s5');
        await storeText(world.database, 's-1', chapterText(7, 2));
        await world.untilHeard('c3s1');
        expect(world.firstWords().slice(7)).toEqual(['Chapter', 'c7s1', 'c7s2', 'Chapter', 'c3s1']);
    });

    test('a place that arrives by sync moves a paused player, and never a playing one', async () => {
        const world = await playing({}, 'c1s2');
        const fifth = chapterText(1, 6).indexOf('c1s5');
        await savePosition(world.database, 's-0', fifth);
        await setCurrentChapter(world.database, 's', 's-2');
        await world.untilHeard('c1s3');
        world.player.pause();
        await world.run(1);
        expect(world.firstWords()).toEqual(['Chapter', ...linesOf(1, 1, 3)]);
        expect((await getStory(world.database, 's')).currentChapterId).toBe('s-0');

        await savePosition(world.database, 's-0', fifth);
        await world.run(0.1);
        expect(world.highlighted()).toMatch(/^c1s5/);
        await setCurrentChapter(world.database, 's', 's-1');
        await world.run(0.1);
        expect([world.state().status, world.highlighted()]).toEqual(['paused', 'c2s1 goes on like this']);
    });

    test('deleting the story closes the player', async () => {
        const world = await playing();
        await deleteStory(world.database, 's');
        await world.run(1);
        expect([world.state().status, world.device.shown(), world.device.isAwake()]).toEqual(['idle', null, false]);
    });
});

describe('a chapter that cannot be downloaded', () => {
    async function reachMissingChapter(kind, isLocked) {
        const world = await createWorld({ texts: [chapterText(1, 1), null, chapterText(3, 1)], blockMs: 100 });
        const { download } = world;
        world.isLocked = isLocked;
        world.download = () => Promise.reject(new ImportError(kind, 'Why.'));
        await world.play();
        await world.run(60);
        return Object.assign(world, { download });
    }

    test('is waited for in a pocket, and read once the network is back', async () => {
        const world = await reachMissingChapter('offline', true);
        await world.untilHeard('c2s1');
        expect(world.state().error).toBeNull();
    });

    test.each([
        ['offline', false, 'Offline: Why.'],
        ['paywall', true, 'This chapter is behind a paywall: Why.'],
    ])('stops the player with the reason (%s), is not skipped, and Play tries again', async (kind, isLocked, error) => {
        const world = await reachMissingChapter(kind, isLocked);
        expect(world.state()).toMatchObject({ status: 'paused', error, chapter: { id: 's-1' } });
        expect((await world.saved('s-1')).status).toBe('unread');

        world.player.play();
        await world.untilHeard('c2s1');
        expect(world.firstWords()).toEqual(['Chapter', 'c1s1', 'Chapter', 'c2s1']);
    });
});
