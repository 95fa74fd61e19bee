import type { SupportLink } from '@/models/chapter';

import { withoutAuthorNotes } from './author-notes';
import { withoutCredits } from './credits';
import { silenceFootnotes } from './footnotes';
import { breakLongParagraphs } from './long-paragraphs';
import type { Paragraph } from './paragraph';
import { isSceneBreak, sceneBreak } from './scene-break';
import { findSupportLinks, uniqueSupportLinks } from './support-links';
import { withoutPleas } from './support-pleas';

export type CleanText = { paragraphs: Paragraph[]; supportLinks: SupportLink[] };

/** A break between scenes needs a scene on each side, and one break is enough. */
export function withoutSpareBreaks(paragraphs: Paragraph[]): Paragraph[] {
    const kept = paragraphs.filter(
        ({ role }, index) => role !== 'sceneBreak' || (index > 0 && paragraphs[index - 1]!.role !== 'sceneBreak'),
    );
    return kept.at(-1)?.role === 'sceneBreak' ? kept.slice(0, -1) : kept;
}

/** The cleaning that needs no markup, shared by pages and pastes. */
export function cleanParagraphs(written: Paragraph[]): CleanText {
    const supportLinks: SupportLink[] = [];
    const paragraphs: Paragraph[] = [];
    for (const paragraph of breakLongParagraphs(written)) {
        const found = findSupportLinks(paragraph);
        found.forEach(({ link }) => supportLinks.push(link));
        const rest = withoutPleas(paragraph, found);
        if (rest.text) {
            paragraphs.push(isSceneBreak(rest.text) ? sceneBreak(rest.text) : rest);
        }
    }
    return {
        paragraphs: withoutSpareBreaks(withoutAuthorNotes(withoutCredits(silenceFootnotes(paragraphs)))),
        supportLinks: uniqueSupportLinks(supportLinks),
    };
}
