import { WORD_SECONDS } from './test-voices';

// The silence that an engine leaves before each utterance.
const ONSET_MS = 60;
// A mute voice is slow to start, and is then done at once.
const FAULTY_ONSET_MS = { racing: 0, erroring: 0, mute: 600 };

const INSTALLED_VOICES = [
    { id: 'en-cloud', language: 'en-US', isLocal: false, isEnhanced: true },
    { id: 'en-good', language: 'en-US', isLocal: true, isEnhanced: true },
    { id: 'en-plain', language: 'en-GB', isLocal: true, isEnhanced: false },
    { id: 'fr-plain', language: 'fr-FR', isLocal: true, isEnhanced: false },
];

/** The device's speech service, behind either platform's API. `faults[voice]` is 'dead', 'racing', 'mute' or 'erroring'. */
export function createSpeechEngine(simulation, ear) {
    let queue = [];
    let cancelled = [];
    const engine = {
        voices: [...INSTALLED_VOICES],
        faults: {},
        /** The text of each utterance that was queued while another was being spoken. */
        queuedEarly: [],
        speak(text, voice, rate, events) {
            if (engine.faults[voice] === 'dead') {
                return;
            }
            if (queue.length > 0 && engine.queuedEarly.length < 100) {
                engine.queuedEarly.push(text);
            }
            queue.push({
                line: { text, voice },
                words: [...text.matchAll(/\S+/g)],
                rate,
                events,
                word: -1,
                leftMs: FAULTY_ONSET_MS[engine.faults[voice]] ?? ONSET_MS,
            });
        },
        stop() {
            cancelled.push(...queue);
            queue = [];
        },
    };

    simulation.add((ms, send) => {
        // Both platforms report a cancelled utterance later, when newer ones may have been queued.
        cancelled.forEach(({ events }) => send(events.onCancel));
        cancelled = [];
        while (ms > 0 && queue[0]) {
            const utterance = queue[0];
            const { line, words, events } = utterance;
            const fault = engine.faults[line.voice];
            if (utterance.leftMs <= 0) {
                const word = ++utterance.word;
                if (word === 0 && fault !== 'erroring') {
                    send(events.onStart);
                }
                if (fault || word === words.length) {
                    queue.shift();
                    send(fault === 'erroring' ? events.onError : events.onDone);
                    continue;
                }
                send(() => events.onWord(words[word].index));
                utterance.leftMs = (WORD_SECONDS * 1000) / utterance.rate;
            }
            const spent = Math.min(ms, utterance.leftMs);
            if (utterance.word >= 0) {
                ear.hear(line, utterance.word, simulation.now() - ms);
                ear.hear(line, utterance.word, simulation.now() - ms + spent);
            }
            utterance.leftMs -= spent;
            ms -= spent;
        }
    });
    return engine;
}
