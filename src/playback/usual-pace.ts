/** For text in an alphabet, at speed 1.0, pauses included. */
export const CHARACTERS_PER_SECOND = 15.5;

/** Characters a second, in the scripts where one character is a syllable or more. Their full stops are pauses. */
const SLOWER_SCRIPTS: [script: RegExp, pace: number][] = [
    [/[\u3001-\u3007\u3400-\u9fff\uf900-\ufaff！，：；？]/g, 4.5],
    [/[\u3041-\u30ff\uff66-\uff9f]/g, 8],
    [/[\uac00-\ud7af]/g, 5.5],
];
const SAMPLE_LENGTH = 4000;

/** How long an ordinary voice takes over the text at speed 1.0. */
export function usualSeconds(text: string): number {
    return SLOWER_SCRIPTS.reduce(
        (seconds, [script, pace]) =>
            seconds + (text.match(script)?.length ?? 0) * (1 / pace - 1 / CHARACTERS_PER_SECOND),
        text.length / CHARACTERS_PER_SECOND,
    );
}

/** In characters a second. It goes by the script, because a story's language may be wrongly detected. */
export function usualPace(text: string): number {
    const sample = text.slice(0, SAMPLE_LENGTH);
    return sample ? sample.length / usualSeconds(sample) : CHARACTERS_PER_SECOND;
}
