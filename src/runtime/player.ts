import { isInForeground } from '@/platform/app-state';
import { createAudioOutput } from '@/platform/audio-output';
import { createLockScreen } from '@/platform/lock-screen';
import { createSystemSpeech } from '@/platform/speech';
import { createPlayer } from '@/playback/create-player';
import { showNotice } from '@/stores/notice-store';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';
import { createSystemVoices, systemVoiceId } from '@/voices/system/system-voices';

import { clock } from './clock';
import { database } from './database';
import { importer } from './importer';
import { neuralVoice } from './neural-voice';
import { processorBudget } from './processor-budget';
import { neuralOption, renderedVoicesFor } from './story-voices';
import { sync } from './sync';

const MOST_VOICES_LISTED = 40;

const speech = createSystemSpeech();
const systemVoices = createSystemVoices(speech, clock, () => Intl.DateTimeFormat().resolvedOptions().locale);
const loadNarrator = async () => (await import('@/narration/load-narrator')).loadNarrator();

export const player = createPlayer({
    database,
    clock,
    audio: createAudioOutput(),
    lockScreen: createLockScreen(),
    speech,
    systemVoices,
    neuralOption,
    renderedVoicesFor,
    budget: processorBudget,
    settings: useSettingsStore,
    saveSpeed: (speed) => changeSettings({ speed }),
    loadNarrator,
    ensureChapter: importer.ensureChapter,
    isFindingChapters(storyId) {
        const { activity, isTotalFinal } = importer.downloads.getState()[storyId] ?? {};
        return activity === 'discovering' || (activity === 'downloading' && !isTotalFinal);
    },
    isInForeground,
    notify: showNotice,
    onRestingPoint: () => sync.flush(),
});

/** Loads what the first Play would wait for. It never rejects: Play meets the same failure, and reports it. */
export async function warmUpPlayer(): Promise<void> {
    const { defaultVoiceId } = useSettingsStore.getState();
    await Promise.allSettled([loadNarrator(), isNeuralVoice(defaultVoiceId) && neuralVoice.load(defaultVoiceId)]);
}

/** The on-device voices for a language, best first. Each `id` can be saved as a story's or the default voice. */
export async function listSystemVoices(language: string): Promise<{ id: string; name: string; language: string }[]> {
    const voices = await systemVoices.forLanguage(language);
    const ordinary = voices.filter(({ quality }) => quality >= 0);
    return (ordinary.length > 0 ? ordinary : voices)
        .slice(0, MOST_VOICES_LISTED)
        .map((voice) => ({ id: systemVoiceId(voice), name: voice.name, language: voice.language }));
}
