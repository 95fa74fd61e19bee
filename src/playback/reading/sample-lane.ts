import { SAMPLE_RATE } from '@/voices/voice';

import type { AudioOutput } from '../devices';
import type { Lane, LaneReport } from './lane';
import { clipOf, speechSeconds, type Clip, type Cue, type Tape } from './tape';

// How much the device holds, as the listener's time: enough to ride out a busy JavaScript thread.
const QUEUED_SECONDS = 4;

/** A cue's place in the queue, in samples. `startsAt` is negative where playing began inside it. */
type Slot = {
    cue: Cue;
    clip: Clip;
    startsAt: number;
    chunksTaken: number;
    samplesTaken: number;
    endsAt: number | null;
};

type Start = { cue: Cue; clip: Clip; seconds: number; speed: number };

export function openSampleLane(audio: AudioOutput, tape: Tape, start: Start): Lane {
    let { speed } = start;
    let queue = audio.openQueue(speed);
    let queued = 0;
    let slots = [makeSlot(start.cue, start.clip, -Math.round(start.seconds * SAMPLE_RATE))];

    function makeSlot(cue: Cue, clip: Clip, startsAt: number): Slot {
        return { cue, clip, startsAt, chunksTaken: 0, samplesTaken: 0, endsAt: null };
    }

    function take(slot: Slot, samples: Float32Array): void {
        const skipped = Math.max(0, queued - slot.startsAt - slot.samplesTaken);
        slot.samplesTaken += samples.length;
        if (skipped < samples.length) {
            queue.enqueue(samples.subarray(skipped));
            queued += samples.length - skipped;
        }
    }

    /** Hands over one more piece, and says whether there was one. */
    function feed(): boolean {
        const slot = slots[slots.length - 1]!;
        const chunk = slot.clip.chunks[slot.chunksTaken];
        if (chunk) {
            slot.chunksTaken++;
            take(slot, chunk);
            return true;
        }
        if (!slot.clip.isComplete) {
            return false;
        }
        if (slot.endsAt === null) {
            take(slot, new Float32Array(Math.round(slot.clip.pauseSeconds * SAMPLE_RATE)));
            slot.endsAt = queued;
            return true;
        }
        const cue = tape.after(slot.cue);
        const clip = cue && clipOf(cue);
        if (!clip?.sampleCount) {
            return false;
        }
        slots.push(makeSlot(cue!, clip, queued));
        return true;
    }

    function heardSamples(): number {
        return Math.round(queue.heardSeconds() * SAMPLE_RATE);
    }

    function phaseOf({ clip, endsAt }: Slot, seconds: number, heard: number): LaneReport['phase'] {
        if (heard >= queued) {
            return endsAt === null || slots.length > 1 ? 'starved' : 'done';
        }
        if (clip.isComplete && seconds >= speechSeconds(clip)) {
            return 'resting';
        }
        return heard > 0 ? 'speaking' : 'starting';
    }

    function step(): LaneReport {
        const heard = heardSamples();
        while (queued - heard < QUEUED_SECONDS * speed * SAMPLE_RATE && feed()) {}
        if (slots[1] && heard >= slots[1].startsAt) {
            slots.shift();
        }
        const slot = slots[0]!;
        const seconds = (heard - slot.startsAt) / SAMPLE_RATE;
        const word = slot.clip.words.findLast(({ from }) => from <= seconds + 1 / SAMPLE_RATE) ?? null;
        return { cue: slot.cue, word, seconds, phase: phaseOf(slot, seconds, heard) };
    }

    function retract(): void {
        const [slot, following] = slots;
        if (!slot || !following) {
            return;
        }
        const heard = Math.min(heardSamples(), following.startsAt);
        queue.close();
        queue = audio.openQueue(speed);
        queued = 0;
        slots = [makeSlot(slot.cue, slot.clip, slot.startsAt - heard)];
    }

    return {
        step,
        retract,
        holds: (cue) => slots.some((slot) => slot.cue === cue),
        setSpeed(newSpeed) {
            speed = newSpeed;
            queue.setSpeed(speed);
        },
        close: () => queue.close(),
    };
}
