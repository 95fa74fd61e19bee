import { z } from 'zod/mini';

import { isOnDomain } from '../../links/hosts';
import { readJson } from '../read-json';
import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

const PART_PATH = /^\/(\d+)(?:-[^/]*)?(?:\/page\/\d+)?\/?$/;

const idSchema = z.union([z.number(), z.string()]);
const partSchema = z.object({ group: z.object({ id: idSchema }) });
const storySchema = z.object({
    title: z.string(),
    mature: z.optional(z.boolean()),
    user: z.optional(z.object({ name: z.optional(z.string()) })),
    parts: z.array(
        z.object({ id: idSchema, title: z.string(), url: z.optional(z.string()), draft: z.optional(z.boolean()) }),
    ),
});

function storyId(page: SitePage) {
    return page.fromPath(/^\/(?:story|api\/v3\/stories)\/(\d+)/) ?? readJson(partSchema, page.html)?.group.id;
}

export const wattpad: SiteRule = {
    name: 'Wattpad',
    hosts: ['wattpad.com'],
    markers: ['data-p-id=', 'content="Wattpad"', 'static.wattpad.com'],
    isOwnPage: (page) => /^\/story\/\d/.test(page.url.pathname) && /\bWattpad\s*<\/title>/.test(page.html),
    paceMs: 2000,
    // Elsewhere, a path that starts with a number is too common to be taken for an id.
    chapterId: (url) => (isOnDomain(url.hostname, 'wattpad.com') ? PART_PATH.exec(url.pathname)?.[1] : undefined),
    storyUrl: (page) => page.resolve(storyId(page)?.toString().replace(/^/, '/story/')),
    listRequests(page) {
        const [story, part] = [storyId(page), page.fromPath(PART_PATH)];
        return [page.request(story ? `/api/v3/stories/${story}` : part && `/v4/parts/${part}?fields=group(id)`)];
    },
    isListWhole: true,
    textRequest({ origin, pathname }) {
        const part = PART_PATH.exec(pathname)?.[1];
        return part ? { url: `${origin}/apiv2/storytext?id=${part}` } : undefined;
    },
    refine(reading, page) {
        const story = readJson(storySchema, page.html);
        if (!story) {
            return undefined;
        }
        if (story.mature && !page.allowAdult) {
            return { kind: 'blocked', blockReason: 'adult-gate' };
        }
        const chapters = story.parts.map(({ id, title, url, draft }) => {
            const path = /\/\d+-[^/]*$/.exec(url ?? '')?.[0] ?? `/${id}`;
            return { title, url: page.url.origin + path, locked: draft };
        });
        return {
            kind: 'contents',
            blockReason: null,
            storyTitle: story.title,
            author: story.user?.name ?? null,
            chapters,
        };
    },
};
