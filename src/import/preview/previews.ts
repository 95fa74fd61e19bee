import { findChapterBySource } from '@/storage/queue-storage';
import { getStory } from '@/storage/story-storage';
import { hashText } from '@/utils/hash';

import { openStory } from '../discovery/open-story';
import { excerptOf, type Opening } from '../discovery/opening';
import { createSiteReader } from '../discovery/site-reader';
import type { Engine } from '../engine';
import type { ImportPreview, LinkOptions } from '../importer';
import { findLink } from '../links/find-link';
import { sourceKeyOf } from '../links/source-key';
import { readPastedText } from '../text/read-pasted-text';
import { findSavedStory } from './find-saved-story';
import { previewNewStory } from './preview-new-story';
import { previewSavedStory } from './preview-saved-story';

function storyIdOf(sourceUrl: string): string {
    return hashText('url', sourceKeyOf(sourceUrl));
}

export async function previewLink(engine: Engine, input: string, options: LinkOptions = {}): Promise<ImportPreview> {
    const { db, network } = engine;
    const { signal, allowAdult = false, onProgress } = options;
    const url = findLink(input);

    // A story that is saved and in good order opens without a request, so also offline.
    const chapter = await findChapterBySource(db, sourceKeyOf(url));
    const known = await getStory(db, chapter?.storyId ?? storyIdOf(url));
    if (known?.failedCheckCount === 0 && chapter?.fetchState !== 'failed') {
        return previewSavedStory(engine, known, { chapter: chapter ? { ...chapter, url } : undefined, allowAdult });
    }

    const reader = createSiteReader(network, url, allowAdult);
    const opening = await openStory(url, { reader, errand: { waiter: 'listener', signal } }, onProgress);
    const storyId = storyIdOf(opening.sourceUrl!);
    const saved = await findSavedStory(db, storyId, opening);
    if (saved) {
        const { linked, nextStep, sourceUrl } = opening;
        const listUrl = nextStep === 'chain' ? undefined : sourceUrl!;
        return previewSavedStory(engine, saved, {
            chapter: linked?.isAsked ? linked.chapter : undefined,
            listUrl,
            reader,
            allowAdult,
        });
    }
    return previewNewStory(engine, { storyId, opening, reader, allowAdult });
}

export async function previewText(engine: Engine, typedTitle: string, text: string): Promise<ImportPreview> {
    const title = typedTitle.trim() || 'Pasted text';
    const { language, chapters: drafts } = readPastedText(title, text);
    const storyId = hashText('paste', title, ...drafts.map((draft) => draft.text));
    const saved = await getStory(engine.db, storyId);
    if (saved) {
        return previewSavedStory(engine, saved);
    }
    const opening: Opening = {
        title,
        author: null,
        language,
        sourceUrl: null,
        excerpt: excerptOf(drafts[0]!.text),
        chapters: drafts.map((draft, index) => ({
            sourceKey: `part-${index + 1}`,
            title: draft.title,
            url: null,
            text: draft,
        })),
        linked: null,
        count: drafts.length,
        isCountFinal: true,
        nextStep: 'done',
        neighbourUrls: [],
    };
    return previewNewStory(engine, { storyId, opening, allowAdult: false });
}
