import type { SampleQueue } from '@/playback/devices';
import { timeStretch } from '@/playback/time-stretch';
import { SAMPLE_RATE } from '@/voices/voice';

// A change of speed is heard from the next piece.
const PIECE_SAMPLES = Math.round(0.4 * SAMPLE_RATE);
// A start that the audio thread has already passed is played late, over the piece that follows.
const LEAD_FRAMES = Math.round(0.03 * SAMPLE_RATE);

/** `sourceStart` counts queued samples, and the frames are the context's. */
type Piece = {
    samples: Float32Array;
    sourceStart: number;
    node: AudioBufferSourceNode;
    startFrame: number;
    endFrame: number;
};

/** The context's time at the loudspeaker, which is behind `currentTime` by the output's latency. */
function audibleTime(context: AudioContext): number {
    const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
    const time = contextTime > 0 ? contextTime + (performance.now() - performanceTime) / 1000 : 0;
    return Math.min(time, context.currentTime);
}

/** Web Audio has neither a queue nor a stretcher, so pieces are stretched here and scheduled end to end. */
export function openAudioQueue(context: AudioContext, firstSpeed: number): SampleQueue {
    let speed = firstSpeed;
    let pieces: Piece[] = [];
    let queued = 0;
    let heard = 0;

    const earliestFrame = () => Math.ceil(context.currentTime * SAMPLE_RATE) + LEAD_FRAMES;

    function schedule(samples: Float32Array, sourceStart: number): void {
        const stretched = timeStretch(samples, speed);
        const node = context.createBufferSource();
        const buffer = context.createBuffer(1, stretched.length, SAMPLE_RATE);
        buffer.getChannelData(0).set(stretched);
        node.buffer = buffer;
        node.connect(context.destination);
        const queueEnd = pieces[pieces.length - 1]?.endFrame ?? 0;
        const startFrame = queueEnd > earliestFrame() - LEAD_FRAMES / 2 ? queueEnd : earliestFrame();
        node.start(startFrame / SAMPLE_RATE);
        pieces.push({ samples, sourceStart, node, startFrame, endFrame: startFrame + stretched.length });
    }

    function cancel({ node }: Piece): void {
        node.stop();
        node.disconnect();
    }

    return {
        enqueue(samples) {
            const size = Math.ceil(samples.length / Math.ceil(samples.length / PIECE_SAMPLES));
            for (let start = 0; start < samples.length; start += size) {
                schedule(samples.subarray(start, start + size), queued + start);
            }
            queued += samples.length;
        },
        heardSeconds() {
            const frame = audibleTime(context) * SAMPLE_RATE;
            while (pieces[0] && pieces[0].endFrame <= frame) {
                pieces.shift()!.node.disconnect();
            }
            const piece = pieces[0];
            const share = piece ? Math.max(0, frame - piece.startFrame) / (piece.endFrame - piece.startFrame) : 0;
            heard = Math.max(heard, piece ? piece.sourceStart + share * piece.samples.length : queued);
            return heard / SAMPLE_RATE;
        },
        setSpeed(newSpeed) {
            const frame = earliestFrame();
            const waiting = pieces.filter(({ startFrame }) => startFrame > frame);
            speed = newSpeed;
            pieces = pieces.slice(0, pieces.length - waiting.length);
            waiting.forEach(cancel);
            waiting.forEach(({ samples, sourceStart }) => schedule(samples, sourceStart));
        },
        close() {
            pieces.forEach(cancel);
            pieces = [];
        },
    };
}
