import { type FixtureSite, htmlPage, link, proseOf, range } from './fixture-site';

/** `mark` tells its text from any other chapter's. `html` replaces the story text. */
export type SerialChapter = { slug: string; title: string; mark: number | string; html?: string };

export type SerialLayout = {
    links?: ('next' | 'previous' | 'contents' | 'first')[];
    perPage?: number;
    newestFirst?: boolean;
    /** Turns the list's rows into what the contents page shows. */
    editRows?(rows: string[]): string[];
};

export function serialChapters(first: number, last: number): SerialChapter[] {
    return range(first, last).map((number) => ({
        slug: `chapter-${number}`,
        title: `Chapter ${number}`,
        mark: number,
    }));
}

/** A site that no rule knows, with its contents at /tale/. It reads `chapters` afresh for each request. */
export function plainSerial(chapters: SerialChapter[], layout: SerialLayout = {}): FixtureSite {
    const { links = ['next', 'previous', 'contents'], perPage = 1e6, newestFirst, editRows = (rows) => rows } = layout;
    const hrefOf = (chapter?: SerialChapter) => chapter && `/tale/${chapter.slug}`;

    function contents(page: number) {
        const ordered = newestFirst ? [...chapters].reverse() : chapters;
        const rows = ordered
            .slice((page - 1) * perPage, page * perPage)
            .map((chapter) => `<li>${link(hrefOf(chapter), chapter.title)}</li>`);
        const last = Math.ceil(chapters.length / perPage);
        const pager = page < last ? `${link(`?page=${page + 1}`, 'Next')} ${link(`?page=${last}`, 'Last')}` : '';
        const body = `<h1>The Crossing</h1><p>by Ada Quill</p><ul>${editRows(rows).join('')}</ul><div class="pagination">${pager}</div>`;
        return htmlPage('The Crossing', body, '<meta name="author" content="Ada Quill">');
    }

    return ({ path, query }) => {
        if (path === '/tale/') {
            return links.includes('contents') && contents(Number(query.get('page') ?? 1));
        }
        const at = chapters.findIndex(({ slug }) => path.endsWith(slug) && path === `/tale/${slug}`);
        const chapter = chapters[at];
        const nav = [
            link(links.includes('first') && hrefOf(chapters[0]), 'First Chapter'),
            link(links.includes('previous') && hrefOf(chapters[at - 1]), 'Previous Chapter'),
            link(links.includes('contents') && '/tale/', 'Table of Contents'),
            link(links.includes('next') && hrefOf(chapters[at + 1]), 'Next Chapter'),
        ];
        return (
            chapter &&
            htmlPage(
                `${chapter.title} - The Crossing`,
                `<article><h1>${chapter.title}</h1>${chapter.html ?? proseOf(chapter.mark)}</article><nav>${nav.join(' ')}</nav>`,
            )
        );
    };
}
