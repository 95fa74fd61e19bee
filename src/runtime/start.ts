import { create } from 'zustand';

import { fetchUnusedFonts } from '@/platform/fonts';
import { fetchLateCode } from '@/platform/late-code';
import { nextPaint } from '@/platform/next-paint';
import { lastListenedStoryId } from '@/storage/story-storage';
import { useShelves, useStories } from '@/stores/library-queries';
import { showFailure } from '@/stores/notice-store';
import { loadSettings } from '@/stores/settings-store';
import { errorMessage } from '@/utils/error-message';

import { startAutoImport } from './auto-import';
import { startCacheAhead } from './cache-ahead';
import { clock } from './clock';
import { database } from './database';
import { player, warmUpPlayer } from './player';
import { startSearchIndexing } from './search';
import { startSpeakerDetection } from './speaker-detection';
import { sync } from './sync';

// Long enough for the last story to be reopened before the voice starts to compete with it.
const WARM_UP_DELAY_MS = 200;

type StartState = {
    hasSettings: boolean;
    /** The first screen is drawn, with its data. What it can do without waits for this. */
    isDrawn: boolean;
    isReopeningStory: boolean;
    failure: string | null;
};

export const useStartStore = create<StartState>(() => ({
    hasSettings: false,
    isDrawn: false,
    isReopeningStory: true,
    failure: null,
}));

let opening: Promise<unknown> | undefined;
let starting: Promise<void> | undefined;

/** Loads the last story, paused, so that going on is one tap. */
async function reopenLastStory(): Promise<void> {
    const storyId = await lastListenedStoryId(database);
    if (storyId && player.store.getState().status === 'idle') {
        await player.open({ storyId, play: false });
    }
}

async function startBackgroundWork(): Promise<void> {
    void fetchLateCode();
    fetchUnusedFonts();
    startAutoImport();
    startSpeakerDetection();
    await warmUpPlayer();
    startSearchIndexing();
    startCacheAhead();
}

/** Begins to read what the first screen shows. The entry file calls it, so that this overlaps the first render. */
export function openStorage(): Promise<unknown> {
    if (!opening) {
        const library = [useStories.preload(), useShelves.preload()];
        const settings = loadSettings().then(() => useStartStore.setState({ hasSettings: true }));
        opening = Promise.all([database.ready(), settings, ...library]);
        opening.catch((error: unknown) => useStartStore.setState({ failure: errorMessage(error) }));
    }
    return opening;
}

async function start(): Promise<void> {
    await nextPaint();
    useStartStore.setState({ isDrawn: true });
    void sync.start();
    void clock.sleep(WARM_UP_DELAY_MS).then(startBackgroundWork);
    await reopenLastStory().catch(showFailure);
    useStartStore.setState({ isReopeningStory: false });
}

/** Starts what runs while the app has a screen, once. A failure to open storage is in `useStartStore`. */
export function startApp(): void {
    starting ??= openStorage().then(start, () => undefined);
}
