import type { ExpressionLevel } from '@/models/settings';
import type { ScriptWord } from '@/narration/script';
import type { Clock } from '@/utils/clock';
import type { InstalledVoice, SystemSpeech } from '@/voices/system/system-speech';
import { pauseAfterUtterance, utterancesOf } from '@/voices/system/utterances';

import { usualSeconds } from '../usual-pace';
import type { Lane, LaneReport } from './lane';
import type { Cue, Tape } from './tape';
import { leastSeconds } from './too-quick';

const START_DEADLINE_MS = 8000;
/** An utterance has failed if it takes this many times its estimate. */
const SLOWEST = 6;
// A busy app can be handed a short utterance's start and end together.
const SHORTEST_TIMED_MS = 250;

/** A cue in the engine's hands. It may be several utterances, where its mood changes. */
type Turn = {
    cue: Cue;
    word: ScriptWord | null;
    /** When the engine was free to begin it. */
    dueAt: number;
    expectedMs: number;
    hasStarted: boolean;
    /** When the pause after it is over. Null until its words are. */
    restsUntil: number | null;
};

type Setup = {
    speech: SystemSpeech;
    clock: Clock;
    tape: Tape;
    voice: InstalledVoice;
    expression: ExpressionLevel;
    onEvent(): void;
};

export function openSpeechLane(setup: Setup, firstCue: Cue, firstSpeed: number): Lane {
    const { speech, clock, tape, voice, expression, onEvent } = setup;
    let speed = firstSpeed;
    let turns: Turn[] = [];
    let lastEventAt = clock.now();
    let hasFailed = false;
    /** The engine holds a turn that was taken back, and can only be rid of it by stopping. */
    let stopsAfter: Turn | null = null;
    /** After a retraction the voice may be another, so what follows is left to a new lane. */
    let isEnding = false;

    function pauseMs(cue: Cue): number {
        return (pauseAfterUtterance(cue.line.said, expression) * 1000) / speed;
    }

    /** An engine with no data for a voice, or for a script, reports the text as done without having said it. */
    function leastMs(text: string): number {
        return (leastSeconds(text, voice.language) * 1000) / speed;
    }

    function finish(turn: Turn, text: string): void {
        hasFailed ||= clock.now() - turn.dueAt < leastMs(text);
        if (hasFailed) {
            return;
        }
        turns.forEach((each) => (each.dueAt = clock.now()));
        turn.restsUntil = clock.now() + pauseMs(turn.cue);
        if (stopsAfter === turn) {
            stopsAfter = null;
            speech.stop();
        }
    }

    function say(cue: Cue, fromWord: ScriptWord | null = null): void {
        const { said } = cue.line;
        const from = fromWord?.systemStart ?? 0;
        const utterances = utterancesOf(said, from, { voice, expression, speed });
        const text = said.systemText.slice(from);
        const expectedMs = (usualSeconds(text) / speed) * 1000;
        const now = clock.now();
        const restsUntil = utterances.length === 0 ? now : null;
        const turn: Turn = { cue, word: fromWord, dueAt: now, expectedMs, hasStarted: false, restsUntil };
        turns.push(turn);
        lastEventAt = now;

        function report(change: () => void): void {
            lastEventAt = clock.now();
            change();
            onEvent();
        }

        utterances.forEach(({ textStart, ...utterance }, index) => {
            const wordAt = (at: number) => said.words.findLast((w) => w.said.length && w.systemStart <= textStart + at);
            let startedAt = -Infinity;

            function start(): void {
                turn.hasStarted = true;
                startedAt = clock.now();
            }

            function end(): void {
                // Timed from its own start too, or an engine that is slow to begin would seem to have spoken.
                const least = leastMs(utterance.text);
                hasFailed ||= least >= SHORTEST_TIMED_MS && clock.now() - startedAt < least;
                if (index === utterances.length - 1) {
                    finish(turn, text);
                }
            }

            speech.speak(utterance, {
                onStart: () => report(start),
                onWord: (at) => report(() => (turn.word = wordAt(at) ?? null)),
                onDone: () => report(end),
                onError: () => report(() => (hasFailed = true)),
            });
        });
    }

    function feed(): void {
        const last = turns[turns.length - 1]!;
        const isDue = last.restsUntil === null ? pauseMs(last.cue) === 0 : clock.now() >= last.restsUntil;
        const next = turns.length < 2 && isDue && !isEnding ? tape.after(last.cue) : null;
        if (next?.sound === 'system') {
            say(next);
        }
    }

    function phaseOf(turn: Turn): LaneReport['phase'] {
        if (turn.restsUntil !== null) {
            return turns.length === 1 && clock.now() >= turn.restsUntil ? 'done' : 'resting';
        }
        return turn.hasStarted ? 'speaking' : 'starting';
    }

    function hasStalled(turn: Turn): boolean {
        return clock.now() - lastEventAt > START_DEADLINE_MS + (turn.hasStarted ? turn.expectedMs * SLOWEST : 0);
    }

    function step(): LaneReport {
        const unfinished = turns.find(({ restsUntil }) => restsUntil === null);
        if (unfinished && (hasFailed || hasStalled(unfinished))) {
            return { cue: unfinished.cue, word: null, seconds: 0, phase: 'failed' };
        }
        if (turns[1] && unfinished !== turns[0] && (turns[1].hasStarted || unfinished !== turns[1])) {
            turns.shift();
        }
        feed();
        const turn = turns[0]!;
        return { cue: turn.cue, word: turn.word, seconds: 0, phase: phaseOf(turn) };
    }

    function retract(): void {
        const [turn, following] = turns;
        isEnding = true;
        if (!turn || !following) {
            return;
        }
        turns = [turn];
        if (turn.restsUntil === null) {
            stopsAfter = turn;
            return;
        }
        speech.stop();
    }

    /** No engine changes pace in mid-utterance, so it is said again from the last word that was reported. */
    function setSpeed(newSpeed: number): void {
        const turn = turns[0]!;
        speed = newSpeed;
        speech.stop();
        stopsAfter = null;
        turns = turn.restsUntil === null ? [] : [turn];
        if (turn.restsUntil === null) {
            say(turn.cue, turn.word);
        }
    }

    say(firstCue);
    return { step, retract, setSpeed, holds: (cue) => turns.some((turn) => turn.cue === cue), close: speech.stop };
}
