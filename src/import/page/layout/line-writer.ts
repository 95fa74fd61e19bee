import type { Mark } from '@/models/chapter';

import type { LinkRange } from '../../text/paragraph';
import { tidyText } from '../../text/tidy-text';
import type { Box, Line } from './layout';

const LONGEST_HEADING = 200;

type Span = { kind: Mark['kind'] | 'link'; href: string; start: number };

/** Gathers inline text into lines. A span that is open at a line's end carries on in the next. */
export class LineWriter {
    readonly lines: Line[] = [];
    text = '';
    /** The last words written. Reading the end of `text` would copy all of it each time. */
    tail = '';
    private isSpaceDue = false;
    private marks: Mark[] = [];
    private links: LinkRange[] = [];
    private readonly spans: Span[] = [];
    private noteMarks: string[] | undefined;
    private readonly notesReferredTo = new Set<string>();
    private isFootnote = false;

    write(data: string): void {
        const words = data.trim();
        const tidy = words && tidyText(words).trim();
        if (!tidy) {
            this.isSpaceDue ||= words !== data && /[^\S\ufeff]/.test(data);
            return;
        }
        const isPadded = words !== data;
        const isSpaced = this.isSpaceDue || (isPadded && /[^\S\ufeff]/.test(data.charAt(0)));
        if (this.text && isSpaced) {
            this.text += ' ';
        }
        for (let at = this.spans.length - 1; at >= 0 && this.spans[at]!.start < 0; at--) {
            this.spans[at]!.start = this.text.length;
        }
        this.text += tidy;
        this.tail = tidy;
        this.isSpaceDue = isPadded && /[^\S\ufeff]/.test(data.charAt(data.length - 1));
    }

    /** Writes punctuation straight after the last word, whatever space was due. */
    attach(punctuation: string): void {
        this.isSpaceDue = false;
        this.write(punctuation);
    }

    /** A footnote's mark is left out of its sentence, and written as `[1]` where it opens the footnote itself. */
    writeNoteMark(mark: string): void {
        const label = /\d+/.exec(mark)?.[0];
        if (!label) {
            this.isFootnote ||= mark.startsWith('↩') && this.text !== '' && this.notesReferredTo.size > 0;
        } else if (this.text) {
            this.notesReferredTo.add(label);
            (this.noteMarks ??= []).push(label);
        } else if (this.notesReferredTo.has(label)) {
            this.write(`[${label}] `);
        }
    }

    openSpan(kind: Span['kind'], href = ''): void {
        this.spans.push({ kind, href, start: -1 });
    }

    closeSpan(): void {
        this.record(this.spans.pop()!);
    }

    endLine(box: Box, role: Line['role']): void {
        if (!this.text) {
            return;
        }
        for (const span of this.spans) {
            this.record(span);
            span.start = -1;
        }
        const isProse = role === 'heading' && this.text.length > LONGEST_HEADING;
        const { text, marks, links, noteMarks } = this;
        this.lines.push({
            text,
            role: this.isFootnote ? 'unspoken' : isProse ? null : role,
            marks,
            links,
            noteMarks,
            box,
        });
        this.noteMarks = undefined;
        this.isFootnote = false;
        this.text = '';
        this.tail = '';
        this.marks = [];
        this.links = [];
    }

    private record({ kind, href, start }: Span): void {
        const end = this.text.length;
        if (start < 0) {
            return;
        }
        if (kind === 'link') {
            this.links.push({ start, end, href });
            return;
        }
        // Editors cut one italic phrase into many tags, and nest a tag in its like.
        const last = this.marks[this.marks.length - 1];
        if (last?.kind === kind && start <= last.end + 1) {
            last.start = Math.min(last.start, start);
            last.end = end;
        } else {
            this.marks.push({ kind, start, end });
        }
    }
}
