import type { Delivery } from '../expression/expression-table';
import type { WordDelivery } from '../expression/word-delivery';
import { CONTROLS } from './model-shape';
import { mix } from './noise';
import type { Phrase, PlacedPiece } from './phrases';
import { idPosition } from './symbols';
import { type Encoding, frameCountOf } from './voice-model';
import type { VoiceTuning } from './voice-tuning';

/** Frames, from the start of the phrase. */
export type FrameSpan = { from: number; to: number };

/** Everything that is decided about a phrase before any of its sound is made. */
export type FramePlan = {
    symbolOfFrame: Int32Array;
    noiseSeeds: Uint32Array;
    controls: Float32Array;
    gains: Float32Array;
    /** One for each piece. */
    spans: FrameSpan[];
};

/** A consonant's release runs on this far into the punctuation after it. */
const RELEASE_FRAMES = 4;
/** The model now and then holds a pause or a sound for seconds. */
const LONGEST_SYMBOL_FRAMES = 28;
const LAST_SYMBOL_FRAMES = 4;
/** The model hurries a line of one short word. It is stretched towards half a second, but by no more than this. */
const SHORTEST_PHRASE_FRAMES = 46;
const MOST_STRETCH = 1.4;
/** Semitones. A high character's shout, or a shouted question, would otherwise crack. */
const HIGHEST_PITCH = 8;
const SMOOTHING_REACH = 2;
/** An ending is complete by this share of its way, because the last sounds of a word often have no pitch. */
const ENDING_PEAK = 0.8;

/** A piece's ids, by position. It owns those from the space before it; its sound is `first` up to `limit`. */
type Stretch = { owned: number; first: number; endingFrom: number; limit: number; delivery: WordDelivery };

function stretchesOf(pieces: PlacedPiece[], deliveries: WordDelivery[]): Stretch[] {
    return pieces.map(({ wordIndex, from, to, symbols, phraseEnd }, index) => {
        const delivery = deliveries[wordIndex]!;
        return {
            owned: index === 0 ? 0 : idPosition(from - 1),
            first: idPosition(from) - 1,
            endingFrom: idPosition(from + Math.max(0, symbols.lastIndexOf('ˈ'))),
            limit: idPosition(to),
            delivery: phraseEnd ? delivery : { ...delivery, ending: null },
        };
    });
}

/** The frame at which each id starts, and then the total. Lengths are scaled after rounding up, as in training. */
function startFrames(pieces: PlacedPiece[], stretches: Stretch[], frames: Float32Array, length: number): Int32Array {
    const starts = new Int32Array(frames.length + 1);
    let exact = 0;
    stretches.forEach(({ owned, first, endingFrom, limit, delivery }, index) => {
        const breakBefore = pieces[index - 1]?.phraseEnd ? stretches[index - 1]!.delivery.breakLength : null;
        for (let position = owned; position < (stretches[index + 1]?.owned ?? frames.length); position++) {
            const ending = position >= endingFrom && position < limit ? (delivery.ending?.length ?? 0) : 0;
            const inWord = position >= first && position < limit;
            const change = inWord ? delivery.length + ending : position < first ? (breakBefore ?? 0) : 0;
            const longest = position === frames.length - 1 ? LAST_SYMBOL_FRAMES : LONGEST_SYMBOL_FRAMES;
            exact += Math.min(longest, Math.ceil(frames[position]!)) * length * (1 + change);
            starts[position + 1] = Math.max(starts[position]! + 1, Math.round(exact));
        }
    });
    return starts;
}

function smoothed(values: Float32Array): Float32Array {
    return values.map((_, index) => {
        let sum = 0;
        for (let near = index - SMOOTHING_REACH; near <= index + SMOOTHING_REACH; near++) {
            sum += values[near] ?? values[index]!;
        }
        return sum / (2 * SMOOTHING_REACH + 1);
    });
}

function contourOf(key: keyof Delivery, stretches: Stretch[], starts: Int32Array): Float32Array {
    const values = new Float32Array(starts[starts.length - 1]!);
    stretches.forEach(({ owned, endingFrom, limit, delivery }, index) => {
        const next = stretches[index + 1];
        const end = next ? starts[next.owned]! : values.length;
        values.fill(delivery[key], starts[owned], end);
        const [from, to] = [starts[endingFrom]!, starts[limit]!];
        for (let frame = from; delivery.ending && frame < end; frame++) {
            values[frame]! += delivery.ending[key] * Math.min(1, (frame - from) / ((to - from) * ENDING_PEAK));
        }
    });
    return smoothed(values);
}

function spansOf(pieces: PlacedPiece[], stretches: Stretch[], starts: Int32Array): FrameSpan[] {
    // Inside a phrase, the blank before a word is as much the end of the word before it.
    const froms = stretches.map(({ first }, index) => starts[index === 0 ? first : first + 1]!);
    return stretches.map(({ limit }, index) => {
        const nextFrom = froms[index + 1] ?? starts[starts.length - 1]!;
        const isBeforeBreak = index === pieces.length - 1 || pieces[index]!.phraseEnd !== '';
        return {
            from: froms[index]!,
            to: isBeforeBreak ? Math.min(nextFrom, starts[limit]! + RELEASE_FRAMES) : nextFrom,
        };
    });
}

export function planFrames(
    { pieces }: Phrase,
    encoding: Encoding,
    deliveries: WordDelivery[],
    { recipe, model, level }: VoiceTuning,
): FramePlan {
    const stretches = stretchesOf(pieces, deliveries);
    const unhurried = Math.min(MOST_STRETCH, Math.max(1, SHORTEST_PHRASE_FRAMES / frameCountOf(encoding)));
    // Resampling to the speaker's size will stretch time too, so that much is taken off here.
    const starts = startFrames(
        pieces,
        stretches,
        encoding.frames,
        (unhurried * model.length * recipe.length) / recipe.size,
    );
    const pitches = contourOf('pitch', stretches, starts);
    const brightnesses = contourOf('brightness', stretches, starts);
    const levels = contourOf('level', stretches, starts);
    const [perSemitoneUp = 0, perSemitoneDown = 0, perBrightness = 0] = model.sideLevels;

    const count = pitches.length;
    const plan: FramePlan = {
        symbolOfFrame: new Int32Array(count),
        noiseSeeds: new Uint32Array(count),
        controls: new Float32Array(count * CONTROLS),
        gains: new Float32Array(count),
        spans: spansOf(pieces, stretches, starts),
    };
    for (let position = 0, frame = 0; frame < count; frame++) {
        position += Number(frame === starts[position + 1]);
        const pitch = Math.min(HIGHEST_PITCH, pitches[frame]! + recipe.pitch);
        const brightness = brightnesses[frame]! + recipe.brightness;
        const sideLevel = Math.abs(pitch) * (pitch > 0 ? perSemitoneUp : perSemitoneDown) + brightness * perBrightness;
        plan.symbolOfFrame[frame] = position;
        // Seeded by the symbol, so that lengthening one word leaves the melody of the others as it was.
        plan.noiseSeeds[frame] = mix(encoding.seeds[position]!, frame - starts[position]!);
        plan.controls[frame * CONTROLS] = pitch * (pitch > 0 ? model.raise : model.lower);
        plan.controls[frame * CONTROLS + 1] = brightness;
        // Level is plain gain: steering a voice to be quiet makes it mumble.
        plan.gains[frame] = 10 ** ((level + levels[frame]! - sideLevel) / 20);
    }
    return plan;
}
