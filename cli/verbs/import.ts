import { stat } from 'node:fs/promises';
import { parse } from 'node:path';

import { createImporter } from '@/import/create-importer';
import { createAxiosTransport } from '@/import/fetch/axios-transport';
import { ImportError } from '@/import/import-error';
import type { Importer, ImportPreview } from '@/import/importer';
import { storyParagraphs } from '@/import/text/story-paragraphs';
import { getChapter, listChapters } from '@/storage/chapter-storage';
import { createDatabase } from '@/storage/database';
import { getStory } from '@/storage/story-storage';
import { createClock } from '@/utils/clock';

import { writeJson } from '../json-lines';
import { openNodeSqlite } from '../node-sqlite';
import { readTextFile } from '../read-text-file';

type ImportOptions = { limit?: number; allowAdult?: boolean };

const LOOKS_LIKE_FILE = /^(?:\.{0,2}|~|[a-z]:)[\\/]|^[^.:/]+\/|^[^/]+\.(?:txt|text|md|html?)$/i;

async function previewSource(importer: Importer, source: string, allowAdult?: boolean): Promise<ImportPreview> {
    const file = await stat(source).catch(() => null);
    if (file?.isDirectory()) {
        throw new Error(`${source} is a folder. Name a text file or a link.`);
    }
    if (file || (LOOKS_LIKE_FILE.test(source) && !source.startsWith('localhost/'))) {
        return importer.previewText(parse(source).name, await readTextFile(source));
    }
    return importer.previewLink(source, { allowAdult }).catch((error: unknown) => {
        const isGate = error instanceof ImportError && error.kind === 'adult-gate' && !allowAdult;
        throw isGate ? new ImportError('adult-gate', 'Add --allow-adult to confirm that you are an adult.') : error;
    });
}

/** A chapter that could not be downloaded is named in `missing` and on standard error, and the rest are written. */
export async function runImport(source: string, { limit, allowAdult }: ImportOptions): Promise<void> {
    const db = createDatabase(async () => openNodeSqlite());
    let chapterLimit = limit ?? null;
    const importer = createImporter({
        db,
        transport: createAxiosTransport(),
        clock: createClock(),
        isOnline: async () => true,
        chapterLimit: () => chapterLimit,
        onFailure: console.error,
    });
    const preview = await previewSource(importer, source, allowAdult);
    if (chapterLimit !== null && !preview.isStartPlaced) {
        // The linked chapter may lie beyond the first N, and must not take the place of one of them.
        chapterLimit++;
    }
    const { storyId } = await preview.confirm();
    if (process.stderr.isTTY) {
        importer.downloads.subscribe((all) =>
            process.stderr.write(`${all[storyId]?.ready} of ${all[storyId]?.total}\r`),
        );
    }
    await importer.whenIdle();

    const { total, cap, problem, isTotalFinal } = importer.downloads.getState()[storyId]!;
    const chapters = [];
    const missing = [];
    for (const { id, index, title, url, wordCount, fetchState, fetchError } of (await listChapters(db, storyId)).slice(
        0,
        limit,
    )) {
        if (fetchState !== 'ready') {
            missing.push({ index, title, url, error: fetchError ?? problem });

            continue;
        }
        const content = (await getChapter(db, id))!;
        chapters.push({
            index,
            title,
            url,
            text: storyParagraphs(content).join('\n\n'),
            wordCount,
            supportLinks: content.supportLinks,
        });
    }
    if (chapters.length === 0) {
        throw new Error(missing[0]?.error ?? 'No chapter could be downloaded.');
    }
    missing.forEach(({ title, error }) => console.error(`“${title}” is missing. ${error}`));
    if (problem) {
        console.error(`The story may be incomplete. ${problem}`);
    }
    const { title, author, language } = (await getStory(db, storyId))!;
    const isCountFinal = isTotalFinal && !problem && (cap?.isLeftOutFinal ?? true);
    await writeJson({
        title,
        author,
        language,
        totalChapters: total + (cap?.leftOut ?? 0),
        isCountFinal,
        chapters,
        missing,
    });
}
