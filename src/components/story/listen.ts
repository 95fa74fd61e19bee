import { router } from 'expo-router';

import { player } from '@/runtime/player';

/** Opens the Player and starts reading: at `chapterId`, else where the story was left. */
export function listen(storyId: string, chapterId?: string): void {
    const { story, chapter, status } = player.store.getState();
    const isLoaded = story?.id === storyId && chapter?.id === (chapterId ?? chapter?.id);
    // Opening the chapter that is sounding would break off its sentence.
    if (!isLoaded || status !== 'playing') {
        void player.open({ storyId, chapterId, play: true });
    }
    router.navigate('/player');
}
