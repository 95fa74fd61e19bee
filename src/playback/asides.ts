import type { Casting } from './reading/casting';
import { startReading, type Reading, type ReadingSetup } from './reading/reading';
import { asideLines, type Narration } from './reading/story-lines';

export type Aside = { text: string; narration: Promise<Narration>; casting: Casting };

/** Speaks what is not part of a chapter, one text at a time. */
export type Asides = {
    /** Resolves with whether it was left to finish, and rejects if it could not be said. */
    say(aside: Aside): Promise<boolean>;
    isSpeaking(): boolean;
    step(): void;
    cancel(): void;
};

type Speaking = { casting: Casting; reading: Reading | null; settle(outcome: boolean | Promise<boolean>): void };

export function createAsides(setup: ReadingSetup): Asides {
    let speaking: Speaking | null = null;

    function finish(outcome: boolean | Promise<boolean>): void {
        speaking?.reading?.close();
        speaking?.settle(outcome);
        speaking = null;
    }

    async function begin(mine: Speaking, { text, narration, casting }: Aside): Promise<void> {
        const { first, source } = asideLines(text, await narration);
        if (speaking !== mine) {
            return;
        }
        if (!first) {
            finish(true);
            return;
        }
        mine.reading = startReading(setup, first, source, () => casting);
        setup.onEvent();
    }

    return {
        say(aside) {
            finish(false);
            return new Promise((settle) => {
                const mine = (speaking = { casting: aside.casting, reading: null, settle });
                begin(mine, aside).catch((error: unknown) => speaking === mine && finish(Promise.reject(error)));
            });
        },
        isSpeaking: () => speaking !== null,
        step() {
            const phase = speaking?.reading?.step().phase;
            if (phase === 'over') {
                finish(true);
            } else if (phase === 'failed') {
                finish(Promise.reject(new Error(speaking?.casting.failure())));
            }
        },
        cancel: () => finish(false),
    };
}
