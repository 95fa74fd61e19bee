import { hashText } from '@/utils/hash';

import { RENDER_VERSION } from '../neural/render-version';
import type { SpeechRequest } from '../voice';
import { CODEC } from './pcm';

type Voicing = Pick<SpeechRequest, 'voiceId' | 'expression'>;

function hashWith({ voiceId, expression }: Voicing, content: string): string {
    return hashText(String(RENDER_VERSION), CODEC, voiceId, expression, content);
}

/** Names a clip by all that the voice is given, so no change of text, dictionary or narration can meet an old one. */
export function clipKey(request: SpeechRequest): string {
    return hashWith(request, JSON.stringify(request.sentence));
}

/** When this changes, a chapter's clips are thrown away together, rather than taking room until they are replaced. */
export function chapterRecipe(voicing: Voicing, text: string): string {
    return hashWith(voicing, text);
}
