import { fetchLateCode } from '@/platform/late-code';
import { showFailure } from '@/stores/notice-store';
import { loadSettings } from '@/stores/settings-store';
import { lastListenedStoryId } from '@/storage/story-storage';

import { startAutoImport } from './auto-import';
import { startCacheAhead } from './cache-ahead';
import { clock } from './clock';
import { database } from './database';
import { player, warmUpPlayer } from './player';
import { startSearchIndexing } from './search';
import { startSpeakerDetection } from './speaker-detection';
import { sync } from './sync';

// Long enough for the first screen to be drawn before the voice starts to compete with it.
const WARM_UP_DELAY_MS = 300;

let starting: Promise<void> | undefined;

/** Loads the last story, paused, so that going on is one tap. */
async function reopenLastStory(): Promise<void> {
    const storyId = await lastListenedStoryId(database);
    if (storyId && player.store.getState().status === 'idle') {
        await player.open({ storyId, play: false });
    }
}

/** What only uses the processor when playback does not. */
function startSpareWork(): void {
    startSearchIndexing();
    startCacheAhead();
}

async function start(): Promise<void> {
    await Promise.all([database.ready(), loadSettings()]);
    void sync.start();
    reopenLastStory().catch(showFailure);
    void clock.sleep(WARM_UP_DELAY_MS).then(() => {
        void fetchLateCode();
        startAutoImport();
        startSpeakerDetection();
        return warmUpPlayer().then(startSpareWork);
    });
}

/** Resolves once screens can read the library; the rest goes on behind them. It runs once, however often it is called. */
export function startApp(): Promise<void> {
    starting ??= start();
    return starting;
}
