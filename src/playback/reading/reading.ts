import type { Chapter } from '@/models/chapter';
import type { TextRange } from '@/models/text-range';
import type { Clock } from '@/utils/clock';
import type { SystemSpeech } from '@/voices/system/system-speech';
import type { VoiceOption } from '@/voices/voice';

import type { AudioOutput } from '../devices';
import type { ProcessorBudget } from '../processor-budget';
import { createBridge } from './bridge';
import type { Casting } from './casting';
import { findOffset, findSkip, type SkipLanding } from './find-on-tape';
import { createGovernor } from './governor';
import type { Lane, LaneReport } from './lane';
import type { Line, LineSource } from './line';
import { createRenderer } from './renderer';
import { openSampleLane } from './sample-lane';
import { openSpeechLane } from './speech-lane';
import { clipOf, createTape, type Cue } from './tape';

export type Heard = {
    line: Line;
    word: TextRange | null;
    voiceKind: VoiceOption['name'] | 'system' | null;
    /** From `resting` on, the line's words have all been heard. `failed` means that no voice is left. */
    phase: 'waiting' | 'speaking' | 'resting' | 'over' | 'failed';
};

/** Sounds lines in order from a first one, in whichever voices work. It moves only when `step` is called. */
export type Reading = {
    step(): Heard;
    /** Falls silent and keeps what is rendered. Move it before stepping again. */
    hold(): void;
    /** Moves to a word whose sound is at hand, and says whether there was one. */
    moveTo(chapter: Chapter, offset: number): boolean;
    findSkip(seconds: number): SkipLanding | null;
    /** Works out again everything after the audible line. */
    revise(): void;
    changeSpeed(): void;
    close(): void;
};

export type ReadingSetup = {
    audio: AudioOutput;
    speech: SystemSpeech;
    clock: Clock;
    budget: ProcessorBudget;
    speed(): number;
    notify(message: string): void;
    /** Something happened that a step would act on. */
    onEvent(): void;
};

/** With no system voice to turn to, a stalled render is given this long. */
const LAST_DEADLINE_SECONDS = 45;

export function startReading(setup: ReadingSetup, first: Line, lines: LineSource, casting: () => Casting): Reading {
    const { clock, budget, speed } = setup;
    const tape = createTape(first, lines);
    const governor = createGovernor({ now: clock.now, speed, processorShare: budget.share });
    const bridge = createBridge({ ...setup, tape, governor, abortRender: () => renderer.abort() });
    const renderer = createRenderer({
        ...{ tape, clock, budget, governor, casting },
        mayUseProcessor: bridge.mayUseProcessor,
        onProgress: setup.onEvent,
        onFailure: dropOption,
    });
    let at = startOf(tape.first);
    let lane: Lane | null = null;

    function startOf(cue: Cue, seconds = 0): LaneReport {
        return { cue, word: null, seconds, phase: 'starting' };
    }

    function hold(): void {
        lane?.close();
        lane = null;
    }

    /** Takes the cue's sound back from the device, so that it can be said afresh from its start. */
    function takeBack(cue: Cue): void {
        if (cue === at.cue) {
            hold();
            at = startOf(cue);
        } else if (lane?.holds(cue)) {
            lane.retract();
        }
    }

    function recast(cue: Cue): void {
        renderer.abort();
        takeBack(cue);
        cue.sound = null;
        cue.next = null;
    }

    function dropOption(cue: Cue, option: VoiceOption, reason: string): void {
        casting().dropOption(option, cue.line, reason);
        recast(cue);
        governor.forget();
        governor.noteRestart();
    }

    function openLane({ cue, seconds }: LaneReport): Lane | null {
        const clip = clipOf(cue);
        if (clip) {
            return clip.sampleCount > 0
                ? openSampleLane(setup.audio, tape, { cue, clip, seconds, speed: speed() })
                : null;
        }
        const voice = cue.sound === 'system' ? casting().systemVoice() : null;
        return voice ? openSpeechLane({ ...setup, tape, voice, expression: casting().expression }, cue, speed()) : null;
    }

    function play(): void {
        const next = at.phase === 'done' ? tape.after(at.cue) : null;
        at = next ? startOf(next) : at;
        if (at.phase === 'done') {
            return;
        }
        renderer.step(at.cue, !lane || at.phase === 'starved');
        lane ??= openLane(at);
        const before = at;
        at = lane?.step() ?? at;
        if (at.cue !== before.cue || next) {
            tape.forgetBefore(at.cue);
        }
        if (at.phase === 'failed') {
            casting().systemFailed();
            recast(at.cue);
        } else if (at.cue.sound === 'system' && (at.phase === 'done' || at.cue !== before.cue)) {
            casting().systemWorked();
        }
        if (at.phase === 'done') {
            hold();
        }
    }

    /** Gives the listener another voice when the one that is rendering stalls, or falls behind. */
    function govern(): void {
        const isStarved = at.cue.sound !== 'system' && (at.phase === 'starved' || (!lane && at.phase === 'starting'));
        governor.noteStep(isStarved);
        bridge.review(at.cue);
        const cue = renderer.cue();
        const option = cue && clipOf(cue)?.option;
        if (!cue || !option) {
            return;
        }
        const isNext = cue === at.cue ? !lane : cue === at.cue.next && at.phase === 'resting';
        if (!governor.hasStalled() && !(option.usesProcessor && isNext && governor.isFallingBehind())) {
            return;
        }
        if (option.usesProcessor && casting().systemVoice()) {
            takeBack(cue);
            bridge.lay(cue);
        } else if (!option.usesProcessor || governor.waitedSeconds() > LAST_DEADLINE_SECONDS) {
            dropOption(cue, option, `The ${option.name} voice stopped responding.`);
        }
    }

    function phaseHeard(): Heard['phase'] {
        if (at.phase === 'done') {
            return tape.after(at.cue) ? 'resting' : 'over';
        }
        if (at.cue.sound === 'system' && !lane && casting().systemVoice() === null) {
            recast(at.cue);
            return casting().optionFor(at.cue.line) ? 'waiting' : 'failed';
        }
        return at.phase === 'speaking' || at.phase === 'resting' ? at.phase : 'waiting';
    }

    return {
        step() {
            play();
            govern();
            const phase = phaseHeard();
            const { line, sound } = at.cue;
            return { line, phase, word: at.word, voiceKind: sound === 'system' ? sound : (sound?.option.name ?? null) };
        },
        hold,
        moveTo(chapter, offset) {
            const point = findOffset(tape, chapter, offset);
            if (point) {
                hold();
                at = startOf(point.cue, point.seconds);
                governor.noteRestart();
            }
            return point !== null;
        },
        findSkip: (seconds) => findSkip(at, seconds),
        revise() {
            if (renderer.cue() !== at.cue) {
                renderer.abort();
            }
            lane?.retract();
            at.cue.next = null;
            for (let cue: Cue | null = at.cue; cue; cue = cue.previous) {
                cue.isOutdated = true;
            }
        },
        changeSpeed: () => lane?.setSpeed(speed()),
        close() {
            hold();
            renderer.abort();
        },
    };
}
