import type { TextRange } from '@/models/text-range';

import type { Mood } from '../script';
import { isSpeechVerb } from '../text/speech-verbs';
import { isAction } from './action';
import {
    inheritMood,
    type Line,
    LONG_SPEECH,
    moodOfLine,
    moodOfOpenLine,
    QUIET_SURROUNDINGS,
    type Surroundings,
} from './dialogue';
import type { BlockReading, Passage } from './passages';
import { plainText } from './ranges';
import { readCues } from './speech-cues';

export type MoodRange = TextRange & { mood: Mood; intensity: number };

/** A passage among its neighbours, with the mood that it would have alone. */
type Heard = { passage: Passage; block: BlockReading; alone: Mood | null };

/** How many passages on either side have a say. Each counts for less than the one before it. */
export const REACH = 5;
const FADE = 0.65;
const FADE_AT_PARAGRAPH = 0.65;
/** The action around a sentence at which a scene is at its height. */
const FULL_INTENSITY = 4;
const LONGEST_TAG = 100;
const LAST_VERB = /([a-z]+ed|(?<=began to |started to |started )[a-z]+)(?: [a-z]+ly)?\.$/;

function hear(block: BlockReading): Heard[] {
    return block.passages.map((passage) => ({
        passage,
        block,
        alone: passage.kind === 'speech' ? moodOfLine(passage.line, QUIET_SURROUNDINGS) : null,
    }));
}

function listen(scene: Heard[], from: number, step: -1 | 1): Surroundings {
    const around = { ...QUIET_SURROUNDINGS };
    let weight = 1;
    for (let at = from + step; Math.abs(at - from) <= REACH; at += step) {
        const { passage, block, alone } = scene[at] ?? {};
        if (!passage) {
            break;
        }
        const isTag = passage.kind === 'narration' && passage.isTag;
        const crossing = block === scene[at - step]?.block ? 1 : FADE_AT_PARAGRAPH;
        // Speakers take turns by paragraph, so a paragraph's end weakens action and not talk.
        const turn = FADE ** ((Math.abs(at - from) - 1) / 2);
        weight *= crossing;
        around.action += weight * (passage.kind === 'narration' ? passage.stir.force : alone === 'shout' ? 0.5 : 0);
        around.heat += turn * (alone === 'intense' ? 1 : alone === 'shout' ? 0.5 : 0);
        // A whispered question asks for a whispered answer.
        const isAsked = step < 0 && passage.kind === 'speech' && passage.line.wording.isQuestion;
        around.hush += turn * (alone === 'whisper' ? (isAsked ? 1.7 : 1) : 0);
        weight *= isTag ? 1 : FADE;
    }
    return around;
}

/** Where speech has double quotation marks, single ones with no speech tag hold a thought. */
function isQuotedThought(scene: Heard[], passage: Passage): boolean {
    if (passage.kind !== 'speech' || passage.quotation.style !== 'single' || passage.line.isTagged) {
        return false;
    }
    return scene.some((other) => other.passage.kind === 'speech' && other.passage.quotation.style === 'double');
}

/** A paragraph that ends "He lowered his voice." tags the speech that opens the next. */
function announcedMood(previous: Heard | undefined, block: BlockReading, line: Line): Mood | null {
    if (previous?.passage.kind !== 'narration' || previous.passage.isTag || previous.block === block || line.isTagged) {
        return null;
    }
    const told = plainText(previous.block.outline.text, previous.passage);
    const endsInSpeechVerb = isSpeechVerb(LAST_VERB.exec(told)?.[1] ?? '') && told.length < LONGEST_TAG * 0.6;
    const announces =
        (endsInSpeechVerb || /\b(?:spoke|speaks|voice|ear|whisper\w*)\b|[:,]$/.test(told)) &&
        previous.block.outline.quotations.length === 0;
    return announces && line.length <= LONG_SPEECH
        ? moodOfLine({ ...line, cues: readCues(told, true) }, QUIET_SURROUNDINGS)
        : null;
}

function settleSpeech(scene: Heard[], at: number, decided: (Mood | null)[], around: Surroundings): Mood {
    const { passage, block } = scene[at] ?? {};
    if (passage?.kind !== 'speech' || !block) {
        return 'speech';
    }
    for (const step of [-1, 1]) {
        let near = at + step;
        while (scene[near]?.block === block && scene[near]?.passage.kind !== 'speech') {
            near += step;
        }
        const other = scene[near]?.passage;
        const runsOn = step < 0 && near === at - 1 && other?.kind === 'speech' && other.quotation.isOpen;
        if (!other || (scene[near]?.block !== block && !runsOn) || Math.abs(near - at) > (step < 0 ? 3 : 2)) {
            continue;
        }
        const [from, to] = step < 0 ? [other.end - 1, passage.start] : [passage.end - 1, other.start];
        const isSameSentence =
            !runsOn &&
            to - from < LONGEST_TAG &&
            block.outline.sentences.some(({ start, end }) => start <= from && to < end);
        const mood = inheritMood(passage.line, decided[near] ?? null, isSameSentence);
        if (mood) {
            return mood;
        }
    }
    return announcedMood(scene[at - 1], block, passage.line) ?? moodOfOpenLine(passage.line, around);
}

/** The moods of `block`. `before` and `after` are the blocks next to it in the same scene, in reading order. */
export function decideMoods(block: BlockReading, before: BlockReading[], after: BlockReading[]): MoodRange[] {
    const scene = [...before, block, ...after].flatMap(hear);
    const first = scene.findIndex((heard) => heard.block === block);
    const decided = scene.map(({ alone }) => alone);
    const own = block.passages.map((passage, index) => {
        const at = first + index;
        const [past, coming] = [listen(scene, at, -1), listen(scene, at, 1)];
        const around = {
            action: past.action + coming.action,
            heat: past.heat + coming.heat * 0.7,
            hush: past.hush + coming.hush * 0.5,
        };
        if (passage.kind === 'speech') {
            decided[at] = isQuotedThought(scene, passage) ? 'thought' : moodOfLine(passage.line, around);
        }
        return { passage, at, past, coming, around };
    });
    for (let at = 0; at < first; at++) {
        if (scene[at]?.passage.kind === 'speech') {
            decided[at] ??= settleSpeech(scene, at, decided, QUIET_SURROUNDINGS);
        }
    }
    return own.map(({ passage, at, past, coming, around }) => {
        let mood: Mood = passage.kind;
        if (passage.kind === 'speech') {
            mood = decided[at] ??= settleSpeech(scene, at, decided, around);
        } else if (
            passage.kind === 'narration' &&
            !passage.isTag &&
            !passage.isGesture &&
            isAction(passage.stir, past.action, coming.action)
        ) {
            mood = 'action';
        }
        const isRaised = mood === 'action' || mood === 'shout' || mood === 'intense';
        const force = passage.kind === 'narration' ? passage.stir.force : isRaised ? 1 : 0;
        // What has happened counts for more than what is coming, so a scene builds before it fades.
        const built = force + past.action + past.heat * 0.5 + coming.action * 0.3;
        const intensity = isRaised ? built / FULL_INTENSITY : (built - 1) / (2 * FULL_INTENSITY);
        return {
            start: passage.start,
            end: passage.end,
            mood,
            intensity: Math.round(Math.min(1, Math.max(0, intensity)) * 100) / 100,
        };
    });
}
