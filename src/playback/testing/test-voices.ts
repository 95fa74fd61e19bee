import { SAMPLE_RATE } from '@/voices/voice';

export const WORD_SECONDS = 0.35;

/** Sentences end at a full stop, words at a space, and a dictionary entry replaces one word. */
export const testNarrator = {
    script({ text }, dictionary = []) {
        const sentences = [...text.matchAll(/\w[^.\n]*\.?/g)].map((match) => {
            let systemText = '';
            const words = [...match[0].matchAll(/\w+/g)].map(({ 0: written, index }) => {
                const spelling = dictionary.find(({ term }) => term === written)?.phonetic ?? written;
                systemText += systemText ? ' ' : '';
                const systemStart = systemText.length;
                systemText += spelling;
                const start = match.index + index;
                const plain = { phonemes: 'AH0', phraseEnd: '', mood: 'narration', emphasis: false };
                return {
                    ...plain,
                    start,
                    end: start + written.length,
                    said: [{ spelling, phonemes: 'AH0' }],
                    systemStart,
                };
            });
            const end = match.index + match[0].length;
            const pauseAfter = text[end] === ' ' ? 'sentence' : 'paragraph';
            return { start: match.index, end, spoken: systemText, systemText, pauseAfter, intensity: 0, words };
        });
        return {
            sentenceAt: (offset) => sentences.find(({ end }) => end > offset) ?? null,
            sentenceBefore: (offset) => sentences.findLast(({ end }) => end <= offset) ?? null,
        };
    },
};

/** `cost` is the seconds that it takes for a second of speech. `before` may throw, or never resolve. */
export function createTestVoice(name, simulation, ear) {
    const voice = {
        cost: 0.05,
        before: async (_request, _chunkIndex) => {},
        requestCount: 0,
        onWork: (_ms) => {},
        async *render(request, signal) {
            voice.requestCount++;
            const { words, spoken } = request.sentence;
            const first = ear.register({ text: spoken, voice: name === 'neural' ? request.voiceId : name });
            const length = Math.round(WORD_SECONDS * SAMPLE_RATE);
            for (let start = 0; start < words.length && !signal.aborted; start += 4) {
                const some = words.slice(start, start + 4);
                const workMs = some.length * WORD_SECONDS * voice.cost * 1000;
                await voice.before(request, start / 4);
                await simulation.takes(workMs);
                voice.onWork(workMs);
                const samples = new Float32Array(some.length * length);
                some.forEach((_, index) => samples.fill(first + start + index, index * length, (index + 1) * length));
                const timeOf = (index) => ((start + index) * length) / SAMPLE_RATE;
                const timed = some.map(({ start, end }, index) => ({
                    start,
                    end,
                    from: timeOf(index),
                    to: timeOf(index + 1),
                }));
                yield { samples, words: timed };
            }
        },
    };
    return voice;
}

/** Chapter 2's third sentence is "c2s3 goes on like this." Three sentences make a paragraph. */
export function chapterText(chapter, sentenceCount, tail = 'goes on like this') {
    return Array.from({ length: sentenceCount }, (_, index) => {
        const gap = index === 0 ? '' : index % 3 === 0 ? '\n\n' : ' ';
        return `${gap}c${chapter}s${index + 1} ${tail}.`;
    }).join('');
}
