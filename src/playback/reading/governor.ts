/** Judges whether the on-device voice keeps up with the listener. */
export type Governor = {
    noteRender(workSeconds: number, speechSeconds: number): void;
    /** Call it on every step, with whether the listener is waiting for a render. */
    noteStep(isStarved: boolean): void;
    /** The listener paused or moved, so the next wait is expected. */
    noteRestart(): void;
    /** How long the present wait has lasted. */
    waitedSeconds(): number;
    hasStalled(): boolean;
    /** The system voice should take over at the next sentence that isn't ready. */
    isFallingBehind(): boolean;
    /** Whether enough was rendered to judge by since `forget`. */
    hasMeasured(): boolean;
    canTakeBack(): boolean;
    forget(): void;
};

type Setup = { now(): number; speed(): number; processorShare(): number };

// The first sound may have to wait for the model to load.
const FIRST_SOUND_DEADLINE_SECONDS = 12;
const STALL_SECONDS = 5;
/** Short waits add up to this much dead air, which is forgiven at 5% of the time spent reading. */
const DEAD_AIR_SECONDS = 2.5;
const FORGIVENESS = 0.05;
const SAMPLE_SECONDS = 6;
const MEMORY_SECONDS = 30;
/** Taking back needs this much room, so that the two voices don't keep trading places. */
const HEADROOM = 0.8;

export function createGovernor({ now, speed, processorShare }: Setup): Governor {
    let work = 0;
    let speech = 0;
    let deadAir = 0;
    let waited = 0;
    let hasSounded = false;
    let steppedAt = now();

    const hasMeasured = () => speech >= SAMPLE_SECONDS;
    const load = () => ((work / speech) * speed()) / processorShare();

    return {
        noteRender(workSeconds, speechSeconds) {
            const kept = Math.exp(-speechSeconds / MEMORY_SECONDS);
            work = work * kept + workSeconds;
            speech = speech * kept + speechSeconds;
        },
        noteStep(isStarved) {
            const elapsed = (now() - steppedAt) / 1000;
            steppedAt = now();
            waited = isStarved ? waited + elapsed : 0;
            hasSounded ||= !isStarved;
            deadAir = Math.max(0, deadAir + (isStarved && hasSounded ? elapsed : -elapsed * FORGIVENESS));
        },
        noteRestart() {
            steppedAt = now();
            waited = 0;
            hasSounded = false;
        },
        waitedSeconds: () => waited,
        hasStalled: () => waited > (hasSounded ? STALL_SECONDS : FIRST_SOUND_DEADLINE_SECONDS),
        isFallingBehind: () => deadAir > DEAD_AIR_SECONDS || (hasMeasured() && load() > 1),
        hasMeasured,
        canTakeBack: () => hasMeasured() && load() < HEADROOM,
        forget() {
            work = speech = deadAir = waited = 0;
        },
    };
}
