import { isSamePage } from '../links/source-key';
import { pathOf } from '../page/addresses';
import type { RuledPage } from '../sites/read-with-rules';
import { comparable } from '../text/tidy-text';
import type { Visit } from './chapter-page';
import { orNull } from './refusal';

/** A page that a chapter links to may be about the site or another story, so it must have the story's title. */
export function authorOn({ reading }: RuledPage, storyTitle: string): string | null {
    return comparable(reading.storyTitle ?? '') === comparable(storyTitle) ? reading.author : null;
}

/** The story's own page, where the way to its list did not pass through it. */
export function findUnreadStoryPage(start: RuledPage, passed: RuledPage[]): string | undefined {
    const urls = [start.rule?.storyUrl?.(start.page), ...start.reading.contentsUrls];
    return urls.find((url) => url && pathOf(url) !== '' && !passed.some((opened) => isSamePage(opened.url, url)));
}

export async function fetchAuthor(url: string, storyTitle: string, { reader, errand }: Visit): Promise<string | null> {
    const opened = await orNull(reader.open({ url }, errand), errand.signal);
    return opened && authorOn(opened, storyTitle);
}
