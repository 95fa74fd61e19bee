import { create } from 'zustand';

import { onReconnect } from '@/platform/network';
import type { PlayerState } from '@/playback/player';
import type { DetectionStatus, SpeakerDetector } from '@/speakers/speaker-detector';
import { neighbourChapters, resumeChapterId } from '@/storage/chapter-storage';
import { showFailure, showNotice } from '@/stores/notice-store';
import { useSettingsStore } from '@/stores/settings-store';

import { apiKeys } from './api-keys';
import { database } from './database';
import { player } from './player';

/** By story. */
export const useDetectionStatus = create<Record<string, DetectionStatus>>(() => ({}));

let detector: SpeakerDetector | undefined;

async function detect(chapterIds: string[]): Promise<void> {
    const { createSpeakerDetector } = await import('@/speakers/speaker-detector');
    detector ??= createSpeakerDetector({
        db: database,
        settings: useSettingsStore.getState,
        languageModel: apiKeys.languageModel,
        report: (storyId, status) => useDetectionStatus.setState({ [storyId]: status }),
        notify: showNotice,
    });
    await detector.detect(chapterIds);
}

async function detectWithNext(chapterId: string): Promise<void> {
    const next = await neighbourChapters(database, chapterId, 'next');
    await detect([chapterId, ...next.map(({ id }) => id)]);
}

/** Only listening spends the listener's money: a story that is merely open sends nothing. */
function chapterToMap({ status, story, chapter }: PlayerState) {
    const isListening = status === 'playing' || status === 'waiting';
    return isListening && story?.speakerDetection ? chapter : null;
}

function followListener(): void {
    const chapter = chapterToMap(player.store.getState());
    if (chapter && useSettingsStore.getState().speakerDetectionConsent) {
        detectWithNext(chapter.id).catch(showFailure);
    }
}

/** After a change of key or model. */
export function retrySpeakerDetection(): void {
    detector?.forgetFailures();
    useDetectionStatus.setState({}, true);
    followListener();
}

/** For the chapter that Play would start with, even if it failed before. */
export async function findSpeakersNow(storyId: string): Promise<void> {
    detector?.forgetFailures();
    const chapterId = await resumeChapterId(database, storyId);
    if (chapterId) {
        const isListening = chapterToMap(player.store.getState())?.id === chapterId;
        await (isListening ? detectWithNext(chapterId) : detect([chapterId]));
    }
}

export function startSpeakerDetection(): void {
    player.store.subscribe((now, before) => {
        if (chapterToMap(now) !== chapterToMap(before)) {
            followListener();
        }
    });
    onReconnect(followListener);
    followListener();
}
