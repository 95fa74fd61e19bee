import type { Pronunciation } from '@/models/dictionary-entry';
import type { Story } from '@/models/story';
import { listDictionary } from '@/storage/dictionary-storage';
import { isEnglish } from '@/utils/language';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';

import type { PlayerSetup } from './player-setup';
import { createCasting, type Casting } from './reading/casting';
import { createStoryLines, type Narration, type StoryLines } from './reading/story-lines';

/** How the loaded story is worded and voiced, kept in step with the dictionary, the settings and the story. */
export type StoryVoicing = {
    /** Null until `load` has resolved. */
    lines(): StoryLines | null;
    casting(): Casting;
    narration(language: string): Promise<Narration>;
    /** Loads the narrator and the dictionary, and says whether the wording changed. */
    load(story: Story): Promise<boolean>;
    /** Says whether the voice changed. */
    cast(story: Story): boolean;
    /** Gives the voices that failed another chance at the next `cast`. */
    forgetFailures(): void;
};

export function createStoryVoicing(setup: PlayerSetup): StoryVoicing {
    let dictionary: Promise<readonly Pronunciation[]> | null = null;
    let worded: { narration: Narration; lines: StoryLines } | null = null;
    let cast: { key: string; casting: Casting } | null = null;
    let language = '';

    setup.database.subscribe(['dictionary'], () => (dictionary = null));

    async function narration(forLanguage: string): Promise<Narration> {
        const reading = (dictionary ??= listDictionary(setup.database));
        try {
            const [narrator, entries] = await Promise.all([setup.loadNarrator(), reading]);
            return dictionary === reading
                ? { narrator, dictionary: entries, language: forLanguage }
                : narration(forLanguage);
        } catch (error) {
            dictionary = null;
            throw error;
        }
    }

    return {
        lines: () => (worded?.narration.language === language ? worded.lines : null),
        casting: () => cast!.casting,
        narration,
        async load(story) {
            const loaded = await narration(story.language);
            const isSame = worded?.narration.dictionary === loaded.dictionary && worded.narration.language === language;
            if (isSame || loaded.language !== language) {
                return false;
            }
            worded = { narration: loaded, lines: createStoryLines(loaded) };
            return true;
        },
        cast(story) {
            const { defaultVoiceId, expression } = setup.settings.getState();
            const voiceId = story.voiceId ?? defaultVoiceId;
            const options = () => setup.renderedVoicesFor(story);
            const names = options().map(({ name }) => name);
            const key = JSON.stringify([story.id, story.language, story.speakerDetection, voiceId, expression, names]);
            if (cast?.key === key) {
                return false;
            }
            language = story.language;
            cast = { key, casting: createCasting(setup, { voiceId, language, expression, options }) };
            if (isNeuralVoice(voiceId) && !isEnglish(language) && names.length === 0) {
                setup.notify('The neural voices speak only English, so the system voice reads this story.');
            }
            return true;
        },
        forgetFailures() {
            cast &&= { ...cast, key: '' };
        },
    };
}
