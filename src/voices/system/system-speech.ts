export type InstalledVoice = {
    identifier: string;
    name: string;
    language: string;
    /** It works with no network, so the text stays on the device. */
    isOnDevice: boolean;
    /** Higher is better: 1 for the platform's default or an enhanced voice, below 0 for a novelty. */
    quality: number;
};

/** `rate` and `pitch` are plain multipliers around 1, and `volume` runs from 0 to 1. */
export type Utterance = { text: string; voice: InstalledVoice; rate: number; pitch: number; volume: number };

export type UtteranceListener = {
    onStart(): void;
    /** Not every engine reports its words. */
    onWord(textIndex: number): void;
    onDone(): void;
    onError(): void;
};

/** The device's speech engine. */
export type SystemSpeech = {
    listVoices(): Promise<InstalledVoice[]>;
    /** Queues the utterance behind any others. An engine that has died sends nothing at all. */
    speak(utterance: Utterance, listener: UtteranceListener): void;
    /** Empties the queue. No listener of an earlier utterance is called again. */
    stop(): void;
};
