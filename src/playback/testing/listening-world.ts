import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { getChapter } from '@/storage/chapter-storage';
import { editRow, putRow } from '@/storage/rows';
import { addTestStory, createTestDatabase } from '@/storage/testing/test-library';
import { createClock } from '@/utils/clock';
import { isEnglish } from '@/utils/language';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';
import { createSystemVoices } from '@/voices/system/system-voices';

import { createPlayer } from '../create-player';
import { createProcessorBudget } from '../processor-budget';
import { createEar } from './ear';
import { fakeBrowser } from './fake-browser';
import { fakePhone } from './fake-phone';
import { createSimulation } from './simulation';
import { createSpeechEngine } from './speech-engine';
import { chapterText, createTestVoice, testNarrator } from './test-voices';

export const PLATFORMS = ['android', 'ios', 'web'];

export function storeText(database, chapterId, text) {
    return database.write(['chapters'], async (tx) => {
        await putRow(tx, 'chapterContents', { chapterId, text, marks: [], supportLinks: [] });
        const fields = { fetchState: 'ready', charCount: text.length };
        await editRow(tx, 'chapters', chapterId, fields, { stamp: 'contentUpdatedAt' });
    });
}

/**
 * The real player, database and platform adapters on a simulated device. Every JavaScript timer is frozen, as on a
 * locked Android phone. The story's id is "s"; a null text is a chapter that `download` has yet to fetch.
 */
export async function createWorld({
    platform = 'android',
    voiceId = 'kristin',
    texts = [chapterText(1, 6), chapterText(2, 6), chapterText(3, 6)],
    downloaded = [1, 2, 3].map((chapter) => chapterText(chapter, 6)),
    story = {},
    speed = 1,
    narrator = testNarrator,
    blockMs = 20,
} = {}) {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());

    const simulation = createSimulation(blockMs);
    const ear = createEar();
    const engine = createSpeechEngine(simulation, ear);
    const device = await (platform === 'web'
        ? fakeBrowser(simulation, ear, engine)
        : fakePhone(platform, simulation, ear, engine));
    const clock = createClock(simulation.now);
    const database = createTestDatabase(simulation.now);
    const settings = createStore(() => ({ defaultVoiceId: voiceId, speed, expression: 'full' }));
    await addTestStory(database, 's', texts, story);

    const world = {
        ...{ simulation, ear, engine, device, clock, database, settings, run: simulation.run, until: simulation.until },
        neural: createTestVoice('neural', simulation, ear),
        premium: createTestVoice('premium', simulation, ear),
        notices: [],
        restingPoints: 0,
        isLocked: false,
        isFindingChapters: false,
        async download(chapterId) {
            await simulation.takes(500);
            await storeText(database, chapterId, downloaded[Number(chapterId.slice(2))]);
        },
        state: () => world.player.store.getState(),
        saved: (chapterId) => getChapter(database, chapterId),
        highlighted() {
            const { chapter, sentence } = world.state();
            return sentence && chapter.text.slice(sentence.start, sentence.end - 1);
        },
        /** "Chapter" for a title, "c1s2" for a sentence. */
        firstWords: (heard = ear.heard) => heard.map(({ text }) => text.split(' ')[0]),
        untilHeard: (word) => simulation.until(() => ear.latest()?.text.startsWith(`${word} `)),
        untilStatus: (status) => simulation.until(() => world.state().status === status),
        play: (request = {}) => world.player.open({ storyId: 's', play: true, ...request }),
    };

    const neuralOption = { name: 'neural', voice: world.neural, maxLeadSeconds: 90, usesProcessor: true };
    const premiumOption = { name: 'premium', voice: world.premium, maxLeadSeconds: 15, usesProcessor: false };
    world.player = createPlayer({
        ...{ database, clock, settings, neuralOption },
        ...{ audio: device.audio, speech: device.speech, lockScreen: device.lockScreen },
        systemVoices: createSystemVoices(device.speech, clock, () => 'en-US'),
        budget: createProcessorBudget(clock, () => platform === 'ios' && world.isLocked),
        saveSpeed: (speed) => settings.setState({ speed }),
        loadNarrator: async () => narrator,
        renderedVoicesFor: ({ premiumVoice, voiceId, language }) => [
            ...(premiumVoice ? [premiumOption] : []),
            ...(isNeuralVoice(voiceId ?? settings.getState().defaultVoiceId) && isEnglish(language)
                ? [neuralOption]
                : []),
        ],
        ensureChapter: (chapterId) => world.download(chapterId),
        isFindingChapters: () => world.isFindingChapters,
        isInForeground: () => !world.isLocked,
        notify: (message) => world.notices.push(message),
        onRestingPoint: async () => void world.restingPoints++,
    });
    return world;
}

/** The first words of a chapter's lines, as `firstWords` gives them. */
export function linesOf(chapter, from = 1, to = 6) {
    return Array.from({ length: to - from + 1 }, (_, index) => `c${chapter}s${from + index}`);
}
