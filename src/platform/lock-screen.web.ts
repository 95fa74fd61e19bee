import { SKIP_SECONDS, type LockScreen, type RemoteCommand } from '@/playback/devices';

type Command = (details: MediaSessionActionDetails) => RemoteCommand;

const ACTIONS: Partial<Record<MediaSessionAction, Command>> = {
    play: () => ({ kind: 'play' }),
    pause: () => ({ kind: 'pause' }),
    stop: () => ({ kind: 'pause' }),
    nexttrack: () => ({ kind: 'nextChapter' }),
    previoustrack: () => ({ kind: 'previousChapter' }),
    seekforward: ({ seekOffset }) => ({ kind: 'skip', seconds: seekOffset ?? SKIP_SECONDS }),
    seekbackward: ({ seekOffset }) => ({ kind: 'skip', seconds: -(seekOffset ?? SKIP_SECONDS) }),
    seekto: ({ seekTime }) => ({ kind: 'seekTo', seconds: seekTime ?? 0 }),
};

// Ten seconds of 8-bit silence at 8 kHz, after a header that says so. Chromium ignores media under five seconds.
const SILENCE_HEADER = 'UklGRqQ4AQBXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YYA4AQA=';
const SILENCE_BYTES = 80_000;

/** Browsers give media controls only to a playing media element, never to Web Audio or speech alone. */
function createSilentTrack(): HTMLAudioElement {
    const header = Uint8Array.from(atob(SILENCE_HEADER), (character) => character.charCodeAt(0));
    const file = new Blob([header, new Uint8Array(SILENCE_BYTES).fill(128)], { type: 'audio/wav' });
    return Object.assign(new Audio(URL.createObjectURL(file)), { loop: true });
}

export function createLockScreen(): LockScreen {
    const session: MediaSession | undefined = globalThis.navigator?.mediaSession;
    let track: HTMLAudioElement | undefined;

    return {
        show({ chapterTitle, storyTitle, author, isPlaying, speed, elapsedSeconds, totalSeconds }) {
            if (!session) {
                return;
            }
            track ??= createSilentTrack();
            if (isPlaying) {
                // Refused only where the browser refuses all sound, which the player reports.
                track.play().catch(() => undefined);
            } else {
                track.pause();
            }
            session.metadata = new MediaMetadata({ title: chapterTitle, artist: storyTitle, album: author });
            session.playbackState = isPlaying ? 'playing' : 'paused';
            session.setPositionState({ duration: totalSeconds, position: elapsedSeconds, playbackRate: speed });
        },
        hide() {
            if (!session || !track) {
                return;
            }
            URL.revokeObjectURL(track.src);
            track.removeAttribute('src');
            track.load();
            track = undefined;
            session.metadata = null;
            session.playbackState = 'none';
        },
        listen(listener) {
            for (const [action, command] of Object.entries(ACTIONS) as [MediaSessionAction, Command][]) {
                session?.setActionHandler(action, (details) => listener(command(details)));
            }
        },
    };
}
