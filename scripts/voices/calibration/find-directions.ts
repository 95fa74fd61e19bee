import { withDecoderContext } from '@/voices/neural/latent-reader';
import { CHANNELS, CONTROLS, NOISE_SCALE } from '@/voices/neural/model-shape';
import { normalNumbers } from '@/voices/neural/noise';
import { type Encoding, frameCountOf, type VoiceModel } from '@/voices/neural/voice-model';

import { frameChanges } from './measure-sound';

/** Wider than in use, so that the two takes of a pair differ enough to measure. */
const TRIAL_NOISE = 0.9;
const PAIRS_PER_PHRASE = 4;

type Vector = [number, number, number];

function cross([a, b, c]: Vector, [x, y, z]: Vector): Vector {
    return [b * z - c * y, c * x - a * z, a * y - b * x];
}

function dot([a, b, c]: Vector, [x, y, z]: Vector): number {
    return a * x + b * y + c * z;
}

/** The model's own rendering of a phrase, in one piece, with every frame steered alike. */
export async function renderSteered(
    model: VoiceModel,
    encoding: Encoding,
    noise: Float32Array,
    directions: readonly number[] = Array(CONTROLS * CHANNELS).fill(0),
    steering: readonly number[] = [0, 0],
): Promise<Float32Array> {
    const symbolOfFrame = Int32Array.from(
        [...encoding.frames].flatMap((length, position) => Array(Math.ceil(length)).fill(position)),
    );
    const count = symbolOfFrame.length;
    const controls = Float32Array.from({ length: count * CONTROLS }, (_, index) => steering[index % CONTROLS]!);
    const latent = await model.flow(encoding, { symbolOfFrame, noise, controls }, directions);
    return model.decode(withDecoderContext(latent, 0, count));
}

/**
 * Renders each phrase in pairs that differ only in their noise, and regresses that difference on the differences in
 * pitch, brightness and level. Level is fitted only so that the other two leave it alone.
 */
export async function findDirections(model: VoiceModel, encodings: Encoding[]): Promise<number[]> {
    const zeros = (): Vector => [0, 0, 0];
    const moments: [Vector, Vector, Vector] = [zeros(), zeros(), zeros()];
    const channelMoments = Array.from({ length: CHANNELS }, zeros);
    const accumulate = (sums: Vector, values: Vector, weight: number) =>
        values.forEach((value, index) => (sums[index]! += value * weight));
    let seed = 0;

    for (const encoding of encodings.flatMap((each) => Array<Encoding>(PAIRS_PER_PHRASE).fill(each))) {
        const draw = () =>
            normalNumbers(frameCountOf(encoding) * CHANNELS, ++seed).map(
                (value) => (value * TRIAL_NOISE) / NOISE_SCALE,
            );
        const [first, second] = [draw(), draw()];
        const changes = frameChanges(
            await renderSteered(model, encoding, first),
            await renderSteered(model, encoding, second),
        );
        for (const { frame, pitch, brightness, level } of changes) {
            const change: Vector = [pitch, brightness, level];
            moments.forEach((sums, index) => accumulate(sums, change, change[index]!));
            channelMoments.forEach((sums, channel) => {
                const place = frame * CHANNELS + channel;
                accumulate(sums, change, (second[place]! - first[place]!) * NOISE_SCALE);
            });
        }
    }

    // Cramer's rule, for the first two of the three unknowns.
    const [pitch, brightness, level] = moments;
    const determinant = dot(pitch, cross(brightness, level));
    return [cross(brightness, level), cross(level, pitch)].flatMap((cofactors) =>
        channelMoments.map((sums) => dot(cofactors, sums) / determinant),
    );
}
