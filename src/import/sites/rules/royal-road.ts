import { z } from 'zod/mini';

import { readJson } from '../read-json';
import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

const listSchema = z.array(
    z.object({
        title: z.string(),
        url: z.string(),
        order: z.optional(z.number()),
        isUnlocked: z.optional(z.boolean()),
    }),
);

function storyUrl(page: SitePage) {
    return page.resolve(
        page.fromPath(/^(\/fiction\/\d+(?:\/(?!chapter\/)[^/]+)?)/, '.fic-header a[href*="/fiction/"]'),
    );
}

export const royalRoad: SiteRule = {
    name: 'Royal Road',
    hosts: ['royalroad.com', 'royalroadl.com'],
    areMirrors: true,
    markers: ['chapter-inner chapter-content'],
    isOwnPage: ({ url, html }) => url.pathname.startsWith('/fiction/') && html.includes('window.chapters'),
    hints: {
        text: ['.chapter-inner.chapter-content'],
        drop: ['.author-note-portlet'],
        storyTitle: ['.fic-header a h2', '.fic-title h1'],
        author: ['.fic-header a[href*="/profile/"]'],
        chapterLinks: ['table#chapters td:first-child a'],
    },
    chapterId: ({ pathname }) => /^\/fiction\/(?:\d+\/[^/]+\/)?chapter\/(\d+)/.exec(pathname)?.[1],
    storyUrl,
    listRequests: (page) => [page.request(storyUrl(page))],
    isListWhole: true,
    refine(reading, page) {
        const listed = readJson(
            listSchema,
            /window\.chapters\s*=\s*(\[.*?\}\s*\])\s*(?:;|\n|<\/)/s.exec(page.html)?.[1],
        );
        if (!listed || page.has('.chapter-content')) {
            return undefined;
        }
        const chapters = listed
            .sort((one, other) => (one.order ?? 0) - (other.order ?? 0))
            .flatMap(({ title, url: href, isUnlocked }) => {
                const url = page.resolve(href);
                return url ? [{ title, url, locked: isUnlocked === false }] : [];
            });
        return { kind: 'contents', blockReason: null, chapters, listedNewestFirst: false, nextUrl: null };
    },
};
