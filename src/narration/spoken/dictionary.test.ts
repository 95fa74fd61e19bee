import { expect, test } from 'vitest';

import { sentencesOf, spokenOf, wordsOf } from '../testing/narrate';

const entry = (term, phonetic, caseSensitive = false) => ({ term, phonetic, caseSensitive });
const said = (text, ...dictionary) => spokenOf(text, { dictionary });

test('whole words only, with possessives and plurals', () => {
    expect(said('Kel’s kelp fed two Kels and Kel-sama.', entry('kel', 'kale'))).toBe(
        'Kale’s kelp fed two kales and kale-sama.',
    );
    expect(said('Ha has a hat.', entry('Ha', 'Hah'))).toBe('Hah has a hat.');
    expect(wordsOf('Max’s', { dictionary: [entry('Max', 'mahks')] })[0].phonemes).toMatch(/K S IH0 Z$/);
});

test('the longest term wins, across odd spaces but not punctuation', () => {
    const dictionary = [entry('Chen', 'Chun'), entry('Long Chen', 'Loong Chun')];
    expect(said('Long\u00a0 Chen waited long, Chen said.', ...dictionary)).toBe('Loong Chun waited long, Chun said.');
});

test('the case flag', () => {
    expect(said('Nice is nice.', entry('Nice', 'Neece', true))).toBe('Neece is nice.');
    expect(said('Nice is nice.', entry('nice', 'nyce'), entry('Nice', 'Neece', true))).toBe('Neece is nyce.');
});

test('a term is text, never a pattern', () => {
    expect(said('He knew C++ and cat.', entry('C++', 'see plus plus'), entry('c.t', 'no'), entry('.*', '$&'))).toBe(
        'He knew see plus plus and cat.',
    );
});

test('the dictionary comes before numbers, short forms and heteronyms', () => {
    expect(said('His HP hit 9.', entry('HP', 'health'), entry('9', 'nein'))).toBe('His health hit nein.');
    expect(wordsOf('I will read.', { dictionary: [entry('read', 'red')] })[2].phonemes).toBe('R EH1 D');
});

test('terms are found in text without spaces and after an elision', () => {
    expect(spokenOf('林风笑了。', { language: 'zh', dictionary: [entry('林风', '凌峰')] })).toBe('凌峰笑了。');
    expect(spokenOf('Le cor d’Aelwyn.', { language: 'fr', dictionary: [entry('Aelwyn', 'EL-ouine')] })).toBe(
        'Le cor d’EL-ouine.',
    );
});

test('a field in phonetic notation is one word', () => {
    expect(wordsOf('Aelwyn', { dictionary: [entry('Aelwyn', 'EH1 L W IH0 N')] })[0].phonemes).toBe('EH1 L W IH0 N');
});

test('systemText carries the respellings of the dictionary and of heteronyms', () => {
    const [sentence] = sentencesOf('Yesterday Aelwyn read the scroll.', { dictionary: [entry('Aelwyn', 'EL-win')] });
    expect(sentence.spoken).toBe('Yesterday EL-win read the scroll.');
    expect(sentence.systemText).toMatch(/^Yesterday [Ee]ll?[- ]?win red the scroll\.$/);
    expect(sentence.systemText.slice(sentence.words[3].systemStart)).toBe('the scroll.');
});
