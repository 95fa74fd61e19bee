import { create } from 'zustand';

import { useSettingsStore } from '@/stores/settings-store';
import type { CacheAhead } from '@/voices/cache/cache-ahead';
import type { Listening } from '@/voices/cache/cache-plan';
import { IDLE_CACHE } from '@/voices/cache/cache-status';

import { withCharacters } from './character-voices';
import { database } from './database';
import { neuralVoice } from './neural-voice';
import { player } from './player';
import { processorBudget } from './processor-budget';
import { neuralVoiceIdOf } from './story-voices';

export const useCacheStatus = create(() => IDLE_CACHE);

let loading: Promise<CacheAhead> | undefined;

function listening(): Listening | null {
    const { isPro, expression, cacheAheadCount: chapterCount } = useSettingsStore.getState();
    const { story, chapter } = player.store.getState();
    const voiceId = story && neuralVoiceIdOf(story);
    return isPro && chapter && voiceId ? { story, chapterId: chapter.id, voiceId, expression, chapterCount } : null;
}

async function load(): Promise<CacheAhead> {
    const [{ createCacheAhead }, { clips }, { loadNarrator }] = await Promise.all([
        import('@/voices/cache/cache-ahead'),
        import('./audio-cache'),
        import('@/narration/load-narrator'),
    ]);
    return createCacheAhead({
        db: database,
        clips,
        live: neuralVoice,
        budget: processorBudget,
        loadNarrator,
        castFor: withCharacters,
        listening,
        report: useCacheStatus.setState,
    });
}

function tell(command: 'update' | 'restart'): void {
    if (!useSettingsStore.getState().isPro && !loading) {
        return;
    }
    loading ??= load();
    loading.then(
        (cacheAhead) => cacheAhead[command](),
        () => {
            loading = undefined;
            useCacheStatus.setState({ state: 'stopped', problem: 'Cache Ahead could not be loaded.' });
        },
    );
}

export function retryCacheAhead(): void {
    tell('restart');
}

export function startCacheAhead(): void {
    useSettingsStore.subscribe(() => tell('update'));
    player.store.subscribe((now, before) => {
        if (now.story !== before.story || now.chapter !== before.chapter) {
            tell('update');
        }
    });
    tell('update');
}
