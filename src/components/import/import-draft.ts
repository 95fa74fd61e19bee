export type ImportSource = 'link' | 'text';
export type ImportDraft = { source: ImportSource; link: string; title: string; text: string };
export type DraftErrors = Partial<Record<'link' | 'title' | 'text', string>>;

// Apps share a link with a title or a line of praise. Anything much longer is a story that mentions an address.
const LONGEST_WORDS_AROUND_LINK = 300;

export function draftFromShare(shared: string): Partial<ImportDraft> {
    const link = /https?:\/\/\S+/i.exec(shared)?.[0];
    if (link && shared.length - link.length <= LONGEST_WORDS_AROUND_LINK) {
        return { source: 'link', link: shared.replace(/\s+/g, ' ').trim() };
    }
    return { source: 'text', text: shared };
}

/** What must be filled in before the importer is asked. The importer judges the rest. */
export function missingFields({ source, link, title, text }: ImportDraft): DraftErrors {
    if (source === 'link') {
        return link.trim() ? {} : { link: 'Paste a link to the story, or to any of its chapters.' };
    }
    return {
        ...(!title.trim() && { title: 'Give the story a title.' }),
        ...(!/\S/.test(text) && { text: 'Paste the text of the story.' }),
    };
}
