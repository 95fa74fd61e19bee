import type { Governor } from './governor';
import { clipOf, secondsOf, type Cue, type Tape } from './tape';

/**
 * The stretch that the system voice reads while the on-device voice is too slow. Meanwhile that voice renders what
 * follows the stretch, which both measures it again and gives it a lead to come back with.
 */
export type Bridge = {
    lay(from: Cue): void;
    /** As the stretch runs out, either hands back or lays another. */
    review(current: Cue): void;
    mayUseProcessor(): boolean;
};

type Setup = { tape: Tape; governor: Governor; speed(): number; abortRender(): void; notify(message: string): void };

const STRETCH_SECONDS = 20;

export function createBridge({ tape, governor, speed, abortRender, notify }: Setup): Bridge {
    let isOpen = false;

    function extend(from: Cue): void {
        abortRender();
        governor.forget();
        let seconds = 0;
        for (let cue: Cue | null = from; cue && seconds < STRETCH_SECONDS * speed(); cue = tape.after(cue)) {
            cue.sound = 'system';
            seconds += secondsOf(cue);
        }
    }

    return {
        lay(from) {
            isOpen = true;
            extend(from);
            notify("The neural voice can't keep up, so the system voice is reading until it can.");
        },
        review(current) {
            isOpen &&= current.sound === 'system' || current.next?.sound === 'system';
            const next = isOpen ? tape.after(current) : null;
            if (!next || next.sound === 'system') {
                return;
            }
            const clip = clipOf(next);
            if (clip && (!clip.option.usesProcessor || (clip.isComplete && governor.canTakeBack()))) {
                isOpen = false;
                return;
            }
            extend(next);
        },
        mayUseProcessor: () => !isOpen || !governor.hasMeasured() || governor.canTakeBack(),
    };
}
