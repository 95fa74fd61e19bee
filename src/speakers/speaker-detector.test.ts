import { beforeEach, expect, test, vi } from 'vitest';

import { createLocalLanguageModel } from '@/services/language-models/local-language-model';
import { ProviderError } from '@/services/providers/provider-error';
import { deleteStory } from '@/storage/delete-story';
import { putRow } from '@/storage/rows';
import { changeCharacter, listCast } from '@/storage/speaker-storage';
import { editStory } from '@/storage/story-storage';
import { addTestStory, createTestDatabase } from '@/storage/testing/test-library';

import { createCastReader } from './cast-reader';
import { createSpeakerDetector } from './speaker-detector';

const TEXT = '“Stay close,” Mara said.\n\n“I will,” said Tom.';

let db, settings, ask, notices, detector, castOf;

const answerOf = (...speakers) =>
    JSON.stringify({
        characters: speakers.map((name) => ({ name, gender: 'female' })),
        quotations: speakers.map((speaker, at) => ({ number: at + 1, speaker })),
    });
const partsOf = async (chapterId) =>
    (await castOf(chapterId)).map(({ start, end, character }) => [TEXT.slice(start, end), character.voiceId]);

beforeEach(async () => {
    db = createTestDatabase();
    await addTestStory(db, 's', [TEXT, TEXT, 'No one speaks.', null], { speakerDetection: true });
    settings = { speakerDetectionConsent: true, llmModel: null };
    notices = [];
    castOf = createCastReader(db);
    const model = createLocalLanguageModel();
    ask = vi.spyOn(model, 'askForJson');
    detector = createSpeakerDetector({
        db,
        settings: () => settings,
        languageModel: async () => model,
        report() {},
        notify: (message) => notices.push(message),
    });
});

test('each quotation gets its speaker’s voice, and a chapter is paid for once', async () => {
    expect(await partsOf('s-0')).toEqual([]);
    await Promise.all([detector.detect(['s-0']), detector.detect(['s-0', 's-2', 's-3'])]);
    await detector.detect(['s-0']);
    expect(await partsOf('s-0')).toEqual([
        ['“Stay close,”', 'wren'],
        ['“I will,”', 'bram'],
    ]);
    expect(ask).toHaveBeenCalledOnce();
    expect(JSON.parse(ask.mock.calls[0][0].input).chapter).toBe(
        '⟦1⟧“Stay close,”⟦/1⟧ Mara said.\n\n⟦2⟧“I will,”⟦/2⟧ said Tom.',
    );
    expect(ask.mock.calls[0][0].instructions).not.toContain('Mara');
});

test('nothing is sent without both this device’s consent and the story’s switch', async () => {
    settings.speakerDetectionConsent = false;
    await detector.detect(['s-0']);
    settings.speakerDetectionConsent = true;
    await editStory(db, 's', { speakerDetection: false });
    await detector.detect(['s-0']);
    expect(ask).not.toHaveBeenCalled();
});

test('a character keeps the chosen voice in later chapters, and a newcomer gets an unused one', async () => {
    await detector.detect(['s-0']);
    await changeCharacter(db, 's', 'Mara', { voiceId: 'odile' });
    ask.mockResolvedValue(answerOf('MARA', 'Ilse'));
    await detector.detect(['s-1']);
    expect(JSON.parse(ask.mock.calls[1][0].input).knownCharacters).toEqual(['Mara', 'Tom']);
    expect((await partsOf('s-1')).map(([, voiceId]) => voiceId)).toEqual(['odile', 'wren']);
    expect((await listCast(db, 's')).map(({ name, chapterCount }) => [name, chapterCount])).toEqual([
        ['Mara', 2],
        ['Tom', 1],
        ['Ilse', 1],
    ]);
});

test.each([
    ['prose', 'Mara says the first one.'],
    ['half an answer', answerOf('Mara', 'Tom').slice(0, -9)],
    ['another shape', '{"segments":[]}'],
    ['no quotations', answerOf()],
    ['a quotation that is not there', answerOf('Mara', 'Tom', 'Ilse')],
    ['a number twice', answerOf('Mara', 'Tom').replace('"number":2', '"number":1')],
    ['an essay for a name', answerOf('Mara '.repeat(50))],
])('%s leaves one narrator, and is not paid for again unasked', async (_, answer) => {
    ask.mockResolvedValueOnce(answer);
    await detector.detect(['s-0']);
    await detector.detect(['s-0']);
    expect(await partsOf('s-0')).toEqual([]);
    expect(notices).toEqual([expect.stringContaining('so one voice reads it')]);
    detector.forgetFailures();
    await detector.detect(['s-0']);
    expect(await partsOf('s-0')).toHaveLength(2);
});

test('offline, the next chapter is not tried, and both are later', async () => {
    ask.mockRejectedValueOnce(new ProviderError('offline', 'Offline.'));
    await detector.detect(['s-0', 's-1']);
    expect(ask).toHaveBeenCalledOnce();
    await detector.detect(['s-0', 's-1']);
    expect([await partsOf('s-0'), await partsOf('s-1')].flat()).toHaveLength(4);
});

test('a map is ignored once its chapter’s text changes, and made again', async () => {
    await detector.detect(['s-0']);
    const content = { chapterId: 's-0', text: `Night. ${TEXT}`, marks: [], supportLinks: [] };
    await db.write(['chapters'], (tx) => putRow(tx, 'chapterContents', content));
    expect(await castOf('s-0')).toEqual([]);
    await detector.detect(['s-0']);
    expect((await castOf('s-0'))[0].start).toBe(7);
});

test('an answer for a story that was deleted meanwhile is dropped', async () => {
    ask.mockImplementation(() => deleteStory(db, 's').then(() => answerOf('Mara')));
    await detector.detect(['s-0']);
    expect(await db.all('SELECT * FROM speakerMaps')).toEqual([]);
});
