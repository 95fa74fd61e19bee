import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { findQuotations } from '@/narration/find-quotations';

import { askSpeakers, numberQuotations, readAnswer } from './ask-speakers';

const QUOTATIONS = [0, 10, 20].map((start) => ({ start, end: start + 5 }));

test('numbering keeps the text, and the text cannot forge a number', () => {
    const piece = fc.constantFrom('“Go.”', '"No," ', '“', '”', ' he said. ', '\n\n', '⟦1⟧', '⟦/2⟧', '😀');
    fc.assert(
        fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
            const text = pieces.join('');
            const quotations = findQuotations({ text, marks: [], language: 'en' });
            const numbered = numberQuotations(text, quotations);
            expect(numbered.match(/⟦\d+⟧/g) ?? []).toEqual(quotations.map((_, at) => `⟦${at + 1}⟧`));
            expect(numbered.replace(/⟦\/?\d+⟧/g, '')).toBe(text.replaceAll('⟦', '[').replaceAll('⟧', ']'));
        }),
        { seed: 10 },
    );
});

test('names are tidied, and a quotation with no speaker stays the narrator’s', () => {
    const quotations = [' old\nTom ', '', 'Old Tom'].map((speaker, at) => ({ number: at + 1, speaker })).reverse();
    const reply = JSON.stringify({ characters: [{ name: 'Old Tom', gender: 'male' }], quotations });
    expect(readAnswer(reply, QUOTATIONS)).toEqual({
        segments: [0, 20].map((startChar) => ({ startChar, endChar: startChar + 5, speaker: 'old Tom' })),
        speakers: [{ name: 'old Tom', gender: 'male' }],
    });
});

test('the schema is one that a strict provider accepts', async () => {
    const askForJson = vi.fn(async () => '');
    await askSpeakers({ askForJson }, { model: 'm', text: '', quotations: [], knownNames: [] }).catch(() => {});
    const { schema } = askForJson.mock.calls[0][0];
    for (const object of [schema, schema.properties.characters.items, schema.properties.quotations.items]) {
        const { properties } = object;
        expect(object).toEqual({
            type: 'object',
            properties,
            required: Object.keys(properties),
            additionalProperties: false,
        });
    }
});

test('a chapter past the limit is refused unsent', async () => {
    const question = { model: 'm', text: 'a'.repeat(250_001), quotations: QUOTATIONS, knownNames: [] };
    await expect(askSpeakers({}, question)).rejects.toThrow('too long');
});
