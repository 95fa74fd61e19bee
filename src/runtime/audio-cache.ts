import { audioFiles } from '@/platform/audio-files';
import { createCachedVoice } from '@/voices/cache/cached-voice';
import { createClipStore } from '@/voices/cache/clip-store';

import { database } from './database';
import { neuralVoice } from './neural-voice';

export const clips = createClipStore(database, audioFiles);
export const cachedVoice = createCachedVoice(clips, neuralVoice);
