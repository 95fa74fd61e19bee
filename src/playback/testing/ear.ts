const WORDS_IN_A_LINE = 1024;
const STRIDE = 220;

/** Writes down what comes out of the loudspeaker. A test voice's samples are numbers that name a line and a word. */
export function createEar() {
    const lines = [];
    const heard = [];
    const overlaps = [];
    let last = null;

    function hear(line, word, at) {
        if (last?.line !== line || word < last.word || at - last.to > 1500) {
            if (last && last.line !== line && at < last.to - 1) {
                overlaps.push([last.text, line.text]);
            }
            last = { line, text: line.text, voice: line.voice, firstWord: word, from: at };
            heard.push(last);
        }
        last.word = word;
        last.to = at;
    }

    return {
        heard,
        overlaps,
        hear,
        latest: () => last,
        texts: () => heard.map(({ text }) => text),
        /** The lines that were heard from their first word to their last. */
        whole: () => heard.filter((each) => each.firstWord === 0 && each.word === each.text.split(' ').length - 1),
        /** Returns the sample value for the line's first word. Each later word is one more. */
        register: (line) => lines.push(line) * WORDS_IN_A_LINE,
        hearSamples(samples, from, to, startsAt, msPerSample) {
            for (let index = Math.ceil(from); index < to; index += STRIDE) {
                const value = samples[index];
                // Anything else is silence, or a stretcher's cross-fade between two words.
                if (value > 0 && Number.isInteger(value) && value === (samples[index + 1] ?? value)) {
                    const line = lines[Math.floor(value / WORDS_IN_A_LINE) - 1];
                    hear(line, value % WORDS_IN_A_LINE, startsAt + (index - from) * msPerSample);
                }
            }
        },
    };
}
