import FFT from 'fft.js';
import { PitchDetector } from 'pitchy';

import { FRAME_SAMPLES } from '@/voices/neural/model-shape';
import { SAMPLE_RATE } from '@/voices/voice';

/** Semitones above 1 Hz, decibels, and the energy from 1 to 5 kHz over that below, in decibels. */
export type FrameSound = { pitch: number; level: number; brightness: number };

const WINDOW = 1024;
const LEAST_CLARITY = 0.85;
const [LOWEST_HZ, HIGHEST_HZ] = [55, 550];

const detector = PitchDetector.forFloat32Array(WINDOW);
const fft = new FFT(WINDOW);
const taper = Float32Array.from({ length: WINDOW }, (_, index) => Math.sin((Math.PI * index) / WINDOW) ** 2);

function decibels(power: number): number {
    return 10 * Math.log10(power + 1e-12);
}

export function levelOf(samples: Float32Array): number {
    return decibels(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

function bandPower(spectrum: number[], fromHz: number, toHz: number): number {
    const place = (hertz: number) => 2 * Math.round((hertz * WINDOW) / SAMPLE_RATE);
    return spectrum.slice(place(fromHz), place(toHz)).reduce((sum, part) => sum + part * part, 0);
}

/** One entry for each frame: null where it has no clear pitch. */
export function measureFrames(samples: Float32Array): (FrameSound | null)[] {
    const spectrum: number[] = fft.createComplexArray();
    return Array.from({ length: Math.floor(samples.length / FRAME_SAMPLES) }, (_, frame) => {
        const start = (frame + 0.5) * FRAME_SAMPLES - WINDOW / 2;
        if (start < 0 || start + WINDOW > samples.length) {
            return null;
        }
        const window = samples.subarray(start, start + WINDOW);
        const [hertz, clarity] = detector.findPitch(window, SAMPLE_RATE);
        if (clarity < LEAST_CLARITY || hertz < LOWEST_HZ || hertz > HIGHEST_HZ) {
            return null;
        }
        const tapered = window.map((sample, index) => sample * taper[index]!);
        fft.realTransform(spectrum, tapered);
        return {
            pitch: 12 * Math.log2(hertz),
            level: levelOf(tapered),
            brightness: decibels(bandPower(spectrum, 1000, 5000)) - decibels(bandPower(spectrum, 0, 1000)),
        };
    });
}

/** How each frame that is voiced in both takes differs in the second. Jumps of an octave are the tracker's errors. */
export function frameChanges(before: Float32Array, after: Float32Array): (FrameSound & { frame: number })[] {
    const afterFrames = measureFrames(after);
    return measureFrames(before).flatMap((was, frame) => {
        const now = afterFrames[frame];
        if (!was || !now || Math.abs(now.pitch - was.pitch) > 9) {
            return [];
        }
        return {
            frame,
            pitch: now.pitch - was.pitch,
            level: now.level - was.level,
            brightness: now.brightness - was.brightness,
        };
    });
}
