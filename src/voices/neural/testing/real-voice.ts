import { loadNarrator } from '@/narration/load-narrator';
import { walkScript } from '@/narration/walk-script';

import { median } from '../../../../bench/timing';
import { levelOf, measureFrames } from '../../../../scripts/voices/calibration/measure-sound';
import { SAMPLE_RATE } from '../../voice';

export async function sentencesOf(text) {
    return [...walkScript((await loadNarrator()).script({ text, marks: [], language: 'en' }))];
}

export async function sentenceOf(text, wordFields = {}) {
    const [sentence] = await sentencesOf(text);
    return { ...sentence, words: sentence.words.map((word) => ({ ...word, ...wordFields })) };
}

export function joined(pieces) {
    const samples = new Float32Array(pieces.reduce((count, piece) => count + piece.length, 0));
    pieces.reduce((offset, piece) => (samples.set(piece, offset), offset + piece.length), 0);
    return samples;
}

export function requestFor(sentence, fields = {}) {
    return { chapterId: null, sentence, voiceId: 'kristin', expression: 'full', isUrgent: false, ...fields };
}

export async function take(voice, sentence, fields = {}) {
    const chunks = [];
    for await (const chunk of voice.render(requestFor(sentence, fields), new AbortController().signal)) {
        chunks.push(chunk);
    }
    const samples = joined(chunks.map((chunk) => chunk.samples));
    return { chunks, samples, words: chunks.flatMap(({ words }) => words), seconds: samples.length / SAMPLE_RATE };
}

export function soundOf(samples, { from, to } = { from: 0, to: samples.length / SAMPLE_RATE }) {
    const part = samples.subarray(Math.round(from * SAMPLE_RATE), Math.round(to * SAMPLE_RATE));
    const voiced = measureFrames(part).filter(Boolean);
    return { pitch: median(voiced.map(({ pitch }) => pitch)), level: levelOf(part), seconds: to - from };
}

/** How far the difference lies below the signal, in decibels. */
export function agreement(expected, actual) {
    return levelOf(expected) - levelOf(expected.map((value, index) => value - actual[index]));
}
