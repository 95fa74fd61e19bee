import { loadNarrator } from '../load-narrator';
import { walkScript } from '../walk-script';

export const narrator = await loadNarrator();

export function sentencesOf(text, { marks = [], language = 'en', dictionary = undefined } = {}) {
    return [...walkScript(narrator.script({ text, marks, language }, dictionary))];
}

export function wordsOf(text, options = {}) {
    return sentencesOf(text, options).flatMap(({ words }) =>
        words.map((word) => ({ ...word, text: text.slice(word.start, word.end) })),
    );
}

/** What is said, with " | " between sentences and longer pauses by name. */
export function spokenOf(text, options = {}) {
    return sentencesOf(text, options)
        .map(
            ({ spoken, pauseAfter }, at, all) =>
                spoken + (at === all.length - 1 ? '' : pauseAfter === 'sentence' ? ' | ' : ` <${pauseAfter}> `),
        )
        .join('');
}

const MOODS = {
    n: 'narration',
    a: 'action',
    s: 'speech',
    i: 'intense',
    S: 'shout',
    w: 'whisper',
    t: 'thought',
    y: 'system',
};

/** Each stretch of a labelled passage, with its label and the commonest mood of its words. */
export function judgeStretches(passage) {
    let text = '';
    const stretches = [...passage.replaceAll('\n', '\n\n').matchAll(/\{(\w)\}([^{]*)/g)].map(([, label, written]) => {
        text += written;
        return { wanted: MOODS[label], written: written.trim(), start: text.length - written.length, end: text.length };
    });
    const words = wordsOf(text);
    return stretches.map(({ wanted, written, start, end }) => {
        const moods = words.filter((word) => word.start >= start && word.start < end).map(({ mood }) => mood);
        const share = (mood) => moods.filter((other) => other === mood).length;
        return { wanted, written, got: [...moods].sort((a, b) => share(b) - share(a))[0] };
    });
}

export function scoreMoods(passages) {
    const stretches = passages.flatMap(judgeStretches);
    const count = (test) => stretches.filter(test).length;
    const f1 = (mood) =>
        (2 * count(({ wanted, got }) => wanted === mood && got === mood)) /
        (count(({ wanted }) => wanted === mood) + count(({ got }) => got === mood));
    const isCalm = (mood) => mood === 'narration' || mood === 'speech';
    return {
        macroF1: Object.values(MOODS).reduce((sum, mood) => sum + f1(mood), 0) / 8,
        falseExcitement:
            count(({ wanted, got }) => isCalm(wanted) && /action|intense|shout/.test(got)) /
            count(({ wanted }) => isCalm(wanted)),
        stretches: stretches.length,
        misses: stretches.filter(({ wanted, got }) => wanted !== got),
    };
}
