import { Platform } from 'react-native';
import { PlaybackNotificationManager, type PlaybackControlName } from 'react-native-audio-api';

import { SKIP_SECONDS, type LockScreen, type NowPlaying } from '@/playback/devices';

import { inSessionOrder } from './audio-session';

/** Each is set, because the platforms start with different ones. iOS shows only one pair of side buttons. */
function controls(): Record<PlaybackControlName, boolean> {
    const canSkip = Platform.OS === 'android';
    return {
        play: true,
        pause: true,
        stop: false,
        nextTrack: true,
        previousTrack: true,
        skipForward: canSkip,
        skipBackward: canSkip,
        seekTo: true,
    };
}

export function createLockScreen(): LockScreen {
    let hasControls = false;

    async function show(nowPlaying: NowPlaying): Promise<void> {
        await PlaybackNotificationManager.show({
            title: nowPlaying.chapterTitle,
            artist: nowPlaying.storyTitle,
            album: nowPlaying.author,
            duration: nowPlaying.totalSeconds,
            elapsedTime: nowPlaying.elapsedSeconds,
            state: nowPlaying.isPlaying ? 'playing' : 'paused',
            // iOS ignores `state`, and goes by this.
            speed: nowPlaying.isPlaying ? nowPlaying.speed : 0,
        });
        if (hasControls) {
            return;
        }
        for (const [name, isEnabled] of Object.entries(controls())) {
            await PlaybackNotificationManager.enableControl(name as PlaybackControlName, isEnabled);
        }
        hasControls = true;
    }

    async function hide(): Promise<void> {
        // Android forgets the controls with the notification.
        hasControls = false;
        await PlaybackNotificationManager.hide();
    }

    // Reading goes on without the controls, and the next change tries again.
    const attempt = (change: () => Promise<void>) => void inSessionOrder(change).catch(console.warn);

    return {
        show: (nowPlaying) => attempt(() => show(nowPlaying)),
        hide: () => attempt(hide),
        listen(obey) {
            const on = PlaybackNotificationManager.addEventListener.bind(PlaybackNotificationManager);
            on('playbackNotificationPlay', () => obey({ kind: 'play' }));
            on('playbackNotificationPause', () => obey({ kind: 'pause' }));
            on('playbackNotificationStop', () => obey({ kind: 'pause' }));
            on('playbackNotificationNextTrack', () => obey({ kind: 'nextChapter' }));
            on('playbackNotificationPreviousTrack', () => obey({ kind: 'previousChapter' }));
            on('playbackNotificationSkipForward', () => obey({ kind: 'skip', seconds: SKIP_SECONDS }));
            on('playbackNotificationSkipBackward', () => obey({ kind: 'skip', seconds: -SKIP_SECONDS }));
            on('playbackNotificationSeekTo', ({ value }) => obey({ kind: 'seekTo', seconds: value }));
        },
    };
}
