import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

const POST_ADDRESS = /\/(?:threads\/[^#]*[#/]post-|posts\/(?=\d+\/$))(\d+)\/?$/;

function postId({ pathname, hash }: URL) {
    return (POST_ADDRESS.exec(pathname + hash) ?? POST_ADDRESS.exec(pathname))?.[1];
}

/** One page holds several chapters among readers' replies: the address names one, or else the first is meant. */
function postSelector(page: SitePage) {
    const id = postId(page.url);
    const firstId =
        page.attribute('article.hasThreadmark', 'data-content') ?? page.attribute('article.message', 'data-content');
    const name = id ? `post-${id}` : /^post-\d+$/.exec(firstId ?? '')?.[0];
    return `article:is([data-content="${name}"], #js-${name}, #${name})`;
}

function storyUrl(page: SitePage) {
    return page.resolve(
        page.fromPath(/^(.*\/threads\/[^/]+)/, 'link[rel=canonical], .threadmark-control--index')?.concat('/'),
    );
}

export const xenForo: SiteRule = {
    name: 'XenForo threadmarks',
    hosts: ['spacebattles.com', 'sufficientvelocity.com', 'questionablequesting.com'],
    markers: ['id="XF"', 'hasThreadmark', 'structItem--threadmark'],
    paceMs: 6000,
    hints(page) {
        const post = postSelector(page);
        return {
            text: [`${post} .message-body .bbWrapper`],
            drop: ['.bbCodeBlock-expandLink', '.bbCodeBlock-shrinkLink', '.bbCodeSpoiler-button', '.bbCodeBlock-title'],
            storyTitle: ['h1.p-title-value'],
            author: ['.p-description .username', 'article.hasThreadmark .message-name', `${post} .message-name`],
            chapterTitle: [`${post} .threadmarkLabel`],
            chapterLinks: ['.structItem--threadmark a[data-tp-primary]', '.structItem--threadmark .structItem-title a'],
        };
    },
    chapterId: (url) => postId(url)?.replace(/^/, 'post-'),
    isIdInFragment: true,
    storyUrl,
    listRequests: (page) => [page.request(storyUrl(page)?.concat('threadmarks?threadmark_category=1&per_page=200'))],
    isListWhole: true,
    refine(reading, page) {
        if (reading.kind === 'blocked' || !page.has('article.message')) {
            // A list of threadmarks is headed by the forum's words, so the thread gives the title.
            return { storyTitle: null };
        }
        const post = postSelector(page);
        if (!page.has(post)) {
            return { kind: 'blocked', blockReason: 'not-found' };
        }
        const isReply = !page.has(`${post}.hasThreadmark`) && page.has('a[href*="/threads/"][href*="/threadmarks"]');
        // The page's own next link turns the thread's page, and its other posts are other chapters.
        return {
            kind: isReply ? 'empty' : reading.kind,
            nextUrl: page.link(`${post} .threadmark-control--next`) ?? null,
            previousUrl: page.link(`${post} .threadmark-control--previous`) ?? null,
            continuationUrl: null,
            firstChapterUrl: null,
            contentsUrls: [],
            chapters: [],
        };
    },
};
