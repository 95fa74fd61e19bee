import type { AudioContext } from 'react-native-audio-api';

import type { SampleQueue } from '@/playback/devices';
import { SAMPLE_RATE } from '@/voices/voice';

const POSITION_INTERVAL_MS = 40;
const CLOSING_SAMPLES = 4096;
/** The silence that the node plays, and counts in its position, each time it runs dry. */
const UNDERRUN_PADDING_SECONDS = 0.03;

/** The node works in blocks of 128 frames. At any other rate it reads more than it plays, and its position runs ahead. */
function wholeBlockRate(speed: number): number {
    return Math.round(speed * 128) / 128;
}

export function openAudioQueue(context: AudioContext, speed: number, onEvent: () => void): SampleQueue {
    const node = context.createBufferQueueSource({ pitchCorrection: true });
    /** Where each buffer that has not ended will end. */
    const ends = new Map<string, number>();
    let queuedSamples = 0;
    let heard = 0;
    let padding = 0;
    let isClosed = false;

    node.playbackRate.value = wholeBlockRate(speed);
    node.onPositionChangedInterval = POSITION_INTERVAL_MS;
    node.onPositionChanged = ({ value }) => {
        const [frontEnd = heard] = ends.values();
        heard = Math.max(heard, Math.min(frontEnd, value - padding));
        // A buffer that arrives during the padding hides the underrun, which then shows as a position past its buffer.
        padding += Math.max(0, value - padding - frontEnd - UNDERRUN_PADDING_SECONDS);
        onEvent();
    };
    node.onBufferEnded = ({ bufferId, isLastBufferInQueue }) => {
        heard = ends.get(bufferId) ?? heard;
        ends.delete(bufferId);
        padding += isLastBufferInQueue ? UNDERRUN_PADDING_SECONDS : 0;
        onEvent();
    };
    node.connect(context.destination);
    // Both arguments are needed: the default offset fails the method's own check.
    node.start(0, 0);

    return {
        enqueue(samples) {
            if (samples.length === 0) {
                return;
            }
            const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
            // A copy, because the native side reads a view's whole backing buffer.
            buffer.copyToChannel(samples.slice(), 0);
            queuedSamples += samples.length;
            ends.set(node.enqueueBuffer(buffer), queuedSamples / SAMPLE_RATE);
        },
        heardSeconds: () => heard,
        setSpeed(newSpeed) {
            node.playbackRate.value = wholeBlockRate(newSpeed);
        },
        close() {
            if (isClosed) {
                return;
            }
            isClosed = true;
            node.onPositionChanged = null;
            node.onBufferEnded = null;
            // The library frees a node only once it has acted on `stop`, for which it must be connected and not empty.
            node.clearBuffers();
            node.enqueueBuffer(context.createBuffer(1, CLOSING_SAMPLES, SAMPLE_RATE));
            node.stop();
        },
    };
}
