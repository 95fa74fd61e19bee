import type { AudioEvent, AudioOutput } from '@/playback/devices';
import { SAMPLE_RATE } from '@/voices/voice';

import { openAudioQueue } from './audio-queue.web';

const TICK_SECONDS = 0.02;

export function createAudioOutput(): AudioOutput {
    let context: AudioContext | undefined;
    let ticker: ConstantSourceNode | null = null;
    let emit: (event: AudioEvent) => void = () => {};

    // A hidden page's timers are slowed to one a second, but the end of a sound is always reported.
    function tickOn(running: AudioContext): void {
        const node = (ticker = running.createConstantSource());
        node.offset.value = 0;
        node.connect(running.destination);
        node.onended = () => {
            node.disconnect();
            if (ticker === node) {
                tickOn(running);
                emit('tick');
            }
        };
        node.start();
        node.stop(running.currentTime + TICK_SECONDS);
    }

    function createContext(): AudioContext {
        const created = new AudioContext({ sampleRate: SAMPLE_RATE });
        let wasInterrupted = false;
        // A phone's browser reports a call as this state.
        created.onstatechange = () => {
            const isInterrupted = (created.state as string) === 'interrupted';
            if (isInterrupted !== wasInterrupted) {
                wasInterrupted = isInterrupted;
                emit(isInterrupted ? 'interrupted' : 'mayResume');
            }
        };
        return created;
    }

    function stop(): void {
        ticker = null;
        void context?.suspend();
    }

    return {
        async start() {
            context ??= createContext();
            tickOn(context);
            await context.resume();
        },
        stop,
        release: stop,
        openQueue: (speed) => openAudioQueue(context!, speed),
        listen: (listener) => void (emit = listener),
    };
}
