import { spawn } from 'node:child_process';
import { once } from 'node:events';

export const RECORDING_RATE = 16_000;

/** `startedAt` is the first sample's time, on the clock of `Date.now()`. */
export type Recording = { samples: Float32Array; startedAt: number };

export type Recorder = { soFar(): Recording; stop(): Promise<Recording> };

export async function startRecording(source: string, environment: Record<string, string>): Promise<Recorder> {
    const args = ['-d', source, '--format=float32le', `--rate=${RECORDING_RATE}`, '--channels=1', '--latency-msec=10'];
    const parec = spawn('parec', args, {
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const pieces: Buffer[] = [];
    let byteCount = 0;
    let startedAt = Infinity;
    parec.stdout.on('data', (piece: Buffer) => {
        pieces.push(piece);
        byteCount += piece.length;
        // A piece can only arrive late, so the earliest estimate is the truest.
        startedAt = Math.min(startedAt, Date.now() - (byteCount / 4 / RECORDING_RATE) * 1000);
    });
    await once(parec.stdout, 'data');

    function soFar(): Recording {
        const bytes = new Uint8Array(Buffer.concat(pieces));
        return { samples: new Float32Array(bytes.buffer, 0, Math.floor(bytes.length / 4)), startedAt };
    }

    return {
        soFar,
        async stop() {
            if (parec.kill()) {
                await once(parec, 'close');
            }
            return soFar();
        },
    };
}

const FRAME_SAMPLES = RECORDING_RATE / 100;
const AUDIBLE_LEVEL = 0.005;

/** The stretches that hold sound, in seconds. Silences shorter than `shortestSilence` do not part them. */
export function soundSpans({ samples }: Recording, shortestSilence = 0.15): { from: number; to: number }[] {
    const spans: { from: number; to: number }[] = [];
    for (let start = 0; start + FRAME_SAMPLES <= samples.length; start += FRAME_SAMPLES) {
        const energy = samples.subarray(start, start + FRAME_SAMPLES).reduce((sum, sample) => sum + sample * sample, 0);
        if (Math.sqrt(energy / FRAME_SAMPLES) < AUDIBLE_LEVEL) {
            continue;
        }
        const from = start / RECORDING_RATE;
        const to = (start + FRAME_SAMPLES) / RECORDING_RATE;
        const last = spans.at(-1);
        if (last && from - last.to < shortestSilence) {
            last.to = to;
            continue;
        }
        spans.push({ from, to });
    }
    return spans;
}

export function audibleSeconds(recording: Recording): number {
    return soundSpans(recording).reduce((sum, { from, to }) => sum + to - from, 0);
}
