import { expect, test } from 'vitest';

import { LABELLED_PASSAGES } from '@/narration/testing/labelled-passages';

import { chapterPage, chapterPath, contentsPage, contentsPath } from '../../../sample-site/pages';
import { SERIALS } from '../../../sample-site/serials';
import { readSamples } from './read-samples';
import { NO_HERMES, runOnHermes } from './run-on-hermes';

const AWKWARD_TEXT = `Chapter XIV: The Toll

“W-wait!” Dr. J. Quill read the sign, and Xiao Yan’s qi stirred. It cost $4.99 at 6:30 a.m. on March 3, 1998 🎉

[HP 120/150 | +5 STR | Lv. 7 → 8]

-oOo-

“NOOOOO!” Aelwyn wound the ba\u00adndage round his wound, and Sasuke (佐助) paid the naïve FBI man 1,250,000 gold.`;

function served(path, html, encoding = 'utf8', contentType = 'text/html') {
    return { url: `https://serials.example${path}`, bytes: [...Buffer.from(String(html), encoding)], contentType };
}

function samples() {
    const pages = SERIALS.flatMap((serial) => [
        served(contentsPath(serial), contentsPage(serial)),
        served(chapterPath(serial, 2), chapterPage(serial, serial.chapters[1], 2)),
    ]);
    const oldPage = `<title>Le café</title><h1>Chapitre 1</h1>${'<p>« Déjà midi », dit-elle à la fenêtre du café, où personne ne venait plus.</p>'.repeat(12)}`;
    return {
        pages: [...pages, served('/cafe/1', oldPage, 'latin1', 'text/html; charset=iso-8859-1')],
        pastes: [
            AWKWARD_TEXT,
            LABELLED_PASSAGES.join('\r\n').replace(/\{\w\}/g, ''),
            '「行くぞ！」と彼は言った。彼女は静かに頷いて、古い扉を開けた。\n本当にこれでよかったのだろうか。',
        ],
        dictionary: [{ term: 'Aelwyn', phonetic: 'EL-win', caseSensitive: false }],
    };
}

test('import and narration give the same results on Hermes as in Node', { timeout: 300_000 }, async ({ skip }) => {
    skip(NO_HERMES !== null, NO_HERMES);
    const input = samples();
    const inNode = JSON.parse(JSON.stringify(await readSamples(input)));
    expect(inNode.scripts.flatMap(({ sentences }) => sentences).length).toBeGreaterThan(200);

    expect(await runOnHermes('./read-samples', 'readSamples', input)).toEqual(inNode);
});
