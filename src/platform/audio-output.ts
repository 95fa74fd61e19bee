import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioEvent, AudioOutput } from '@/playback/devices';
import { SAMPLE_RATE } from '@/voices/voice';

import { openAudioQueue } from './audio-queue';
import { inSessionOrder } from './audio-session';

const TICK_MS = 50;

export function createAudioOutput(): AudioOutput {
    let context: AudioContext | undefined;
    let silence: ReturnType<AudioContext['createBufferSource']> | undefined;
    let emit: (event: AudioEvent) => void = () => {};
    const tick = () => emit('tick');

    // An empty queue sends no events, and Android runs no timers while locked, so this loop is the player's clock.
    function loopSilence(running: AudioContext) {
        const node = running.createBufferSource();
        node.buffer = running.createBuffer(1, SAMPLE_RATE, SAMPLE_RATE);
        node.loop = true;
        node.onPositionChangedInterval = TICK_MS;
        node.onPositionChanged = tick;
        node.connect(running.destination);
        node.start();
        return node;
    }

    async function start(): Promise<void> {
        // On Android this is the request for audio focus, so it is made on every start.
        AudioManager.observeAudioInterruptions(true);
        context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
        await context.resume();
        silence ??= loopSilence(context);
    }

    async function release(): Promise<void> {
        await context?.suspend();
        AudioManager.observeAudioInterruptions(false);
        await AudioManager.setAudioSessionActivity(false);
    }

    // A failure to stop leaves only silence running, and the next start reports anything worse.
    const quietly = (change: () => Promise<void> | void) => void inSessionOrder(change).catch(() => undefined);

    return {
        start: () => inSessionOrder(start),
        stop: () => quietly(() => context?.suspend()),
        release: () => quietly(() => context && release()),
        openQueue: (speed) => openAudioQueue(context!, speed, tick),
        listen(listener) {
            emit = listener;
            AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
                const ending = shouldResume ? 'mayResume' : 'mayNotResume';
                emit(type === 'began' ? 'interrupted' : ending);
            });
            // Only iOS sends this. On Android the patched library reports an unplug as the Pause button.
            AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
                if (reason === 'OldDeviceUnavailable') {
                    emit('unplugged');
                }
            });
        },
    };
}
