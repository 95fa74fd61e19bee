/** Mono samples at `SAMPLE_RATE`, played in order and without gaps. Its times are the samples' own, at any speed. */
export type SampleQueue = {
    enqueue(samples: Float32Array): void;
    /** How much has been audible. It stands still, at exactly what was queued, while the queue is empty. */
    heardSeconds(): number;
    /** Keeps the pitch. */
    setSpeed(speed: number): void;
    /** Falls silent at once. */
    close(): void;
};

export type AudioEvent = 'tick' | 'interrupted' | 'mayResume' | 'mayNotResume' | 'unplugged';

export type AudioOutput = {
    /** Takes the audio focus and plays silence, which keeps the app awake and sends a `tick` many times a second. */
    start(): Promise<void>;
    /** Keeps the focus, so that the end of a call is still reported. */
    stop(): void;
    /** Stops, and gives the focus back to other apps. */
    release(): void;
    /** Only between `start` resolving and `stop`. */
    openQueue(speed: number): SampleQueue;
    listen(listener: (event: AudioEvent) => void): void;
};

export type NowPlaying = {
    chapterTitle: string;
    storyTitle: string;
    author: string;
    isPlaying: boolean;
    speed: number;
    /** Both at speed 1.0. */
    elapsedSeconds: number;
    totalSeconds: number;
};

export type RemoteCommand =
    { kind: 'play' | 'pause' | 'nextChapter' | 'previousChapter' } | { kind: 'skip' | 'seekTo'; seconds: number };

/** The lock screen, the notification and the headset's buttons. */
export type LockScreen = {
    show(nowPlaying: NowPlaying): void;
    hide(): void;
    listen(listener: (command: RemoteCommand) => void): void;
};

export const SKIP_SECONDS = 15;
