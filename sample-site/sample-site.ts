import { Hono } from 'hono';

import type { SampleStory } from '@/models/sample-story';

import { chapterPage, chapterPath, contentsPage, contentsPath } from './pages';
import { SERIALS } from './serials';

/** The local stand-in for a fiction site: newcomers import from it, and so do the browser tests. */
export function createSampleSite(): Hono {
    const site = new Hono();
    for (const serial of SERIALS) {
        site.get(contentsPath(serial), (context) => context.html(contentsPage(serial)));
        serial.chapters.forEach((chapter, index) => {
            site.get(chapterPath(serial, index + 1), (context) =>
                context.html(chapterPage(serial, chapter, index + 1)),
            );
        });
    }
    return site;
}

export function listSamples(origin: string): SampleStory[] {
    return SERIALS.map((serial) => ({
        title: serial.title,
        description: serial.description,
        url: origin + chapterPath(serial, 1),
    }));
}
