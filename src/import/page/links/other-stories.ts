import { folderOf } from '../addresses';
import type { PageLink } from '../layout/layout';

const CHAPTER_NAME = /^(?:chapter|chapitre|capitulo|chuong|episode|ch|c)[-_]?\d/i;
const CONTENTS_NAME = /^(?:(?:table-of-)?contents|toc|chapters|chapter-list)$/;
const FEWEST_PROMOTED_STORIES = 3;

/** Blanks the links that a page at `/story/salt` has to `/story/iron/chapter-3`, as in a box of popular stories. */
export function withoutOtherStories<Entry extends { link: PageLink; place: string }>(
    entries: (Entry | null)[],
    pageUrl: string,
): (Entry | null)[] {
    const names = folderOf(pageUrl).split('/').slice(0, -1);
    const isChapter = CHAPTER_NAME.test(names.at(-1)!);
    const storyNames = isChapter || CONTENTS_NAME.test(names.at(-1)!) ? names.slice(0, -1) : names;
    if (storyNames.length < 2) {
        return entries;
    }
    const [shelf, storyFolder] = [`${storyNames.slice(0, -1).join('/')}/`, `${storyNames.join('/')}/`];
    const onShelf = entries.filter((entry): entry is Entry => entry?.place.startsWith(shelf) === true);
    const own = onShelf.filter(
        ({ place }) => place.startsWith(storyFolder) && /\d/.test(place.slice(storyFolder.length)),
    );
    // A story that was renamed keeps its old addresses in the same list.
    const ownLists = new Set(own.map(({ link }) => link.box.parent));
    const others = new Map<Entry, string>();
    for (const entry of onShelf.filter(({ place }) => !place.startsWith(storyFolder))) {
        const [story = '', chapter = ''] = entry.place.slice(shelf.length).split('/');
        if (CHAPTER_NAME.test(chapter) && !ownLists.has(entry.link.box.parent)) {
            others.set(entry, story);
        }
    }
    // Seen from a chapter, the folder next door may be another volume. A few links each to many folders are not.
    const stories = new Set([...others.values()].filter((story) => /^\D/.test(story))).size;
    const isScattered = stories >= FEWEST_PROMOTED_STORIES && others.size <= stories * 2;
    return isScattered || (!isChapter && own.length > 1)
        ? entries.map((entry) => (entry && others.has(entry) ? null : entry))
        : entries;
}
