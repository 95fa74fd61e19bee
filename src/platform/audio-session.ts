import { AudioManager } from 'react-native-audio-api';

let last: Promise<unknown> | undefined;

/** The session, the notification and the engine are changed by async native calls, whose order matters. */
export function inSessionOrder(change: () => Promise<void> | void): Promise<void> {
    // Any option to mix with or duck other apps would cost the lock-screen controls.
    last ??= Promise.resolve(
        AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio', iosOptions: [] }),
    );
    const changing = last.then(change);
    last = changing.catch(() => undefined);
    return changing;
}
