import type { Chapter } from '@/models/chapter';

import { hasText } from './chapter-state';
import type { NextChapters } from './next-chapters';
import { createPassedTextNotice } from './passed-text';
import type { PlayerState } from './player';
import { update, type PlayerStore } from './player-store';
import type { ProgressKeeper } from './progress-keeper';
import type { SkipLanding } from './reading/find-on-tape';
import type { LineSource } from './reading/line';
import { startReading, type Heard, type Reading, type ReadingSetup } from './reading/reading';
import type { StoryVoicing } from './story-voicing';

export type Place = {
    chapter: Chapter;
    offset: number;
    /** Reading starts at that word, not at the start of its sentence. */
    isExact?: boolean;
    announces?: boolean;
};

/** The listener's place in the story. It reads on from there while it is stepped, and shows what is audible. */
export type Playhead = {
    /** `over` means that the chapter is finished and the next is not at hand. `unreadable` is text that no voice can say. */
    step(): Heard['phase'] | 'unreadable';
    /** Falls silent. The next step starts the sentence again. */
    hold(): void;
    moveTo(place: Place, alongWith?: Partial<PlayerState>): void;
    /** Shows the sentence at the place, once the narrator has loaded. */
    refresh(): void;
    findSkip(seconds: number): SkipLanding | null;
    revise(): void;
    changeSpeed(): void;
    /** Drops what was rendered. */
    discard(): void;
};

type Setup = ReadingSetup & {
    store: PlayerStore;
    voicing: StoryVoicing;
    nextChapters: NextChapters;
    progress: ProgressKeeper;
    onChapterFinished(): void;
    onChapterEntered(): void;
};

// A gap shorter than this between sentences is not worth a spinner.
const WAIT_SHOWN_AFTER_MS = 600;

export function createPlayhead(setup: Setup): Playhead {
    const { store, voicing, nextChapters, progress, clock } = setup;
    let reading: Reading | null = null;
    /** Null while reading is under way. */
    let pending: Pick<Place, 'isExact' | 'announces'> | null = {};
    let finished: Chapter | null = null;
    let soundedAt = -Infinity;
    const notePassedText = createPassedTextNotice(setup);

    const source: LineSource = {
        after(line) {
            const lines = voicing.lines();
            const following = lines?.after(line);
            const next = line.endsChapter ? nextChapters.after(line.chapter!) : null;
            return following ?? (next && lines?.titleBefore(next, 0)) ?? null;
        },
    };

    function sentenceAt(chapter: Chapter | null, offset: number) {
        return chapter && hasText(chapter) ? (voicing.lines()?.scriptOf(chapter).sentenceAt(offset) ?? null) : null;
    }

    function discard(): void {
        reading?.close();
        reading = null;
        pending ??= {};
    }

    function begin(chapter: Chapter): 'waiting' | 'over' | 'unreadable' | 'begun' {
        const lines = voicing.lines();
        if (!lines || !hasText(chapter)) {
            return 'waiting';
        }
        const { position } = store.getState();
        const offset = pending?.isExact ? position : (sentenceAt(chapter, position)?.start ?? position);
        if (pending?.announces || !reading?.moveTo(chapter, offset)) {
            const first = pending?.announces ? lines.titleBefore(chapter, offset) : lines.textAt(chapter, offset);
            discard();
            if (!first) {
                return lines.unreadableAt(chapter, offset) === 'long' ? 'unreadable' : 'over';
            }
            reading = startReading(setup, first, source, voicing.casting);
        }
        pending = null;
        finished = null;
        soundedAt = -Infinity;
        progress.enter(chapter, position);
        return 'begun';
    }

    function finish(chapter: Chapter): void {
        if (finished !== chapter) {
            finished = chapter;
            progress.note(chapter, chapter.text.length);
            setup.onChapterFinished();
        }
    }

    function positionOf({ line, word, phase }: Heard): number {
        if (phase === 'resting' || phase === 'over') {
            return line.endsChapter ? line.chapter!.text.length : (line.leadsTo ?? line.said.end);
        }
        return line.leadsTo ?? word?.start ?? line.said.start;
    }

    function show(heard: Heard, before: Chapter): void {
        const { line, phase, voiceKind } = heard;
        const chapter = line.chapter!;
        const position = positionOf(heard);
        const isAudible = phase === 'speaking' || phase === 'resting';
        const isText = line.kind === 'text';
        soundedAt = isAudible ? clock.now() : soundedAt;
        if (isText && isAudible) {
            progress.note(chapter, position);
            notePassedText(line);
        }
        update(store, {
            status: clock.now() - soundedAt < WAIT_SHOWN_AFTER_MS ? 'playing' : 'waiting',
            chapter,
            position,
            sentence: isText ? line.sentence : sentenceAt(chapter, line.leadsTo ?? 0),
            word: isText && phase === 'speaking' ? heard.word : null,
            voiceKind: voiceKind ?? store.getState().voiceKind,
        });
        if (chapter !== before) {
            progress.enter(chapter, position);
            setup.onChapterEntered();
            finish(before);
        } else if (line.endsChapter && (phase === 'resting' || phase === 'over')) {
            finish(chapter);
        }
    }

    return {
        step() {
            const { chapter } = store.getState();
            const beginning = chapter && pending ? begin(chapter) : 'begun';
            if (!chapter || beginning !== 'begun') {
                return beginning === 'begun' ? 'waiting' : beginning;
            }
            const heard = reading!.step();
            nextChapters.after(chapter);
            show(heard, chapter);
            progress.saveIfDue();
            const isCutShort = heard.phase === 'over' && !heard.line.endsChapter && voicing.lines() !== null;
            return isCutShort ? 'unreadable' : heard.phase;
        },
        hold() {
            const { chapter, position } = store.getState();
            reading?.hold();
            pending = { announces: pending?.announces };
            update(store, { sentence: sentenceAt(chapter, position), word: null });
        },
        moveTo({ chapter, offset, isExact, announces }, alongWith) {
            const sentence = sentenceAt(chapter, offset);
            const position = sentence && !isExact ? sentence.start : Math.max(offset, sentence?.start ?? 0);
            // What was rendered is kept only if it holds the new place, and then skips go on from there.
            if (announces || !reading?.moveTo(chapter, position)) {
                discard();
            }
            pending = { isExact, announces };
            update(store, { ...alongWith, chapter, position, sentence, word: null });
        },
        refresh() {
            const { chapter, position } = store.getState();
            if (pending) {
                update(store, { sentence: sentenceAt(chapter, position) });
            }
        },
        findSkip: (seconds) => reading?.findSkip(seconds) ?? null,
        revise: () => (pending ? discard() : reading?.revise()),
        changeSpeed: () => reading?.changeSpeed(),
        discard,
    };
}
