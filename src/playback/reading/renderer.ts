import type { Clock } from '@/utils/clock';
import { errorMessage } from '@/utils/error-message';
import { pauseSeconds } from '@/voices/expression/pauses';
import type { SpeechChunk, VoiceOption } from '@/voices/voice';

import type { ProcessorBudget } from '../processor-budget';
import type { Casting } from './casting';
import type { Governor } from './governor';
import { quietTailSeconds } from './quiet-tail';
import { secondsOf, speechSeconds, type Clip, type Cue, type Tape } from './tape';
import { leastSeconds } from './too-quick';

/** Works ahead of the listener, one line at a time, deciding each cue's voice and rendering it. */
export type Renderer = {
    step(current: Cue, isListenerWaiting: boolean): void;
    /** The cue in hand, if any, goes back to undecided. */
    abort(): void;
    cue(): Cue | null;
};

type Setup = {
    tape: Tape;
    clock: Clock;
    budget: ProcessorBudget;
    governor: Governor;
    casting(): Casting;
    mayUseProcessor(): boolean;
    onProgress(): void;
    onFailure(cue: Cue, option: VoiceOption, reason: string): void;
};

const SYSTEM_LEAD_SECONDS = 20;
const LONGEST_BLIP_SECONDS = 0.5;

export function createRenderer(setup: Setup): Renderer {
    const { tape, clock, budget, governor } = setup;
    let job: { cue: Cue; stop: AbortController } | null = null;

    async function fill({ line }: Cue, clip: Clip, isUrgent: boolean, signal: AbortSignal): Promise<void> {
        const { voice, usesProcessor } = clip.option;
        const chunks = voice.render(setup.casting().requestFor(line, isUrgent), signal)[Symbol.asyncIterator]();
        let workMs = 0;

        async function pull(): Promise<IteratorResult<SpeechChunk>> {
            const startedAt = clock.now();
            const step = await chunks.next();
            // An urgent first chunk includes loading the model, which says nothing of its pace.
            workMs += isUrgent && clip.chunks.length === 0 ? 0 : clock.now() - startedAt;
            return step;
        }

        for (;;) {
            const step = await (usesProcessor ? budget.spend('live', signal, pull) : pull());
            if (!step || signal.aborted) {
                await chunks.return?.();
                return;
            }
            if (step.done) {
                break;
            }
            clip.chunks.push(step.value.samples);
            clip.words.push(...step.value.words);
            clip.sampleCount += step.value.samples.length;
            setup.onProgress();
        }
        const least = leastSeconds(line.said.systemText, setup.casting().language);
        if (speechSeconds(clip) <= Math.min(least, LONGEST_BLIP_SECONDS)) {
            throw new Error(`The ${clip.option.name} voice did not say a sentence.`);
        }
        clip.isComplete = true;
        clip.pauseSeconds -= quietTailSeconds(clip.chunks, clip.pauseSeconds);
        if (usesProcessor) {
            governor.noteRender(workMs / 1000, speechSeconds(clip) + clip.pauseSeconds);
        }
    }

    async function render(cue: Cue, option: VoiceOption, isUrgent: boolean): Promise<void> {
        const pause = pauseSeconds(cue.line.said, setup.casting().expression);
        const clip: Clip = { option, chunks: [], words: [], sampleCount: 0, isComplete: false, pauseSeconds: pause };
        const stop = new AbortController();
        job = { cue, stop };
        cue.sound = clip;
        const failure = await fill(cue, clip, isUrgent, stop.signal).then(() => null, errorMessage);
        if (stop.signal.aborted) {
            return;
        }
        job = null;
        if (failure !== null) {
            setup.onFailure(cue, option, failure);
        }
        setup.onProgress();
    }

    /** Says whether the cues after this one may be decided now too. */
    function decide(cue: Cue, leadSeconds: number, isUrgent: boolean): boolean {
        const option = setup.casting().optionFor(cue.line);
        if (leadSeconds > (option?.maxLeadSeconds ?? SYSTEM_LEAD_SECONDS)) {
            return false;
        }
        if (!option) {
            cue.sound = 'system';
            return true;
        }
        if (!option.usesProcessor || setup.mayUseProcessor()) {
            void render(cue, option, isUrgent);
        }
        return false;
    }

    return {
        step(current, isListenerWaiting) {
            let leadSeconds = 0;
            for (let cue: Cue | null = current; cue && !job; cue = tape.after(cue)) {
                if (cue.sound === null && !decide(cue, leadSeconds, isListenerWaiting && leadSeconds === 0)) {
                    return;
                }
                leadSeconds += cue === current ? 0 : secondsOf(cue);
            }
        },
        abort() {
            if (job) {
                job.cue.sound = null;
                job.stop.abort();
                job = null;
            }
        },
        cue: () => job?.cue ?? null,
    };
}
