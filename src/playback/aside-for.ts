import { isEnglish } from '@/utils/language';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';

import type { Aside } from './asides';
import type { PreviewRequest } from './player';
import type { PlayerSetup } from './player-setup';
import type { PlayerStore } from './player-store';
import { createCasting } from './reading/casting';
import type { StoryVoicing } from './story-voicing';

/** It uses the plain voices only, so that trying a word out never spends a premium quota. */
export function asideFor(
    request: PreviewRequest,
    setup: PlayerSetup,
    store: PlayerStore,
    voicing: StoryVoicing,
): Aside {
    const { story } = store.getState();
    const { defaultVoiceId, expression } = setup.settings.getState();
    const { text, pronunciation, language = story?.language ?? 'en' } = request;
    const storyVoiceId = language === story?.language ? story.voiceId : null;
    const voiceId = request.voiceId ?? storyVoiceId ?? defaultVoiceId;
    const neural = isNeuralVoice(voiceId) && isEnglish(language) ? setup.neuralOption : null;

    const narration = voicing.narration(language).then((saved) => {
        if (!pronunciation) {
            return saved;
        }
        const others = saved.dictionary.filter(({ term }) => term.toLowerCase() !== pronunciation.term.toLowerCase());
        return { ...saved, dictionary: [pronunciation, ...others] };
    });
    const casting = createCasting(setup, { voiceId, language, expression, options: () => (neural ? [neural] : []) });
    return { text, narration, casting };
}
