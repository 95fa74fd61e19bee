export type PremiumVoiceChoice = {
    id: string;
    name: string;
    description: string;
    gender: string | null;
    /** The service recommends it for stories. */
    narrates: boolean;
};

/** `from` and `to` are seconds after the first sample of the text. */
export type TimedCharacter = { character: string; from: number; to: number };

export type Segment = { text: string; voiceId: string; language: string };

export type VoicedPiece = { samples: Float32Array; characters: TimedCharacter[] };

export type VoiceService = {
    /** In an order that new voices do not disturb. */
    listVoices(): Promise<PremiumVoiceChoice[]>;
    /** Mono samples at `SAMPLE_RATE`, as they arrive. */
    speak(segment: Segment, signal: AbortSignal): AsyncIterable<VoicedPiece>;
};
