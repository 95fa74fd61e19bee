export type ExpressionLevel = 'off' | 'subtle' | 'full';
export type ThemeChoice = 'system' | 'light' | 'dark';
export type LanguageModelProvider = 'openai' | 'anthropic' | 'gemini';

/** Kept on this device only. */
export type Settings = {
    defaultVoiceId: string;
    speed: number;
    expression: ExpressionLevel;
    cacheAheadCount: number;
    llmProvider: LanguageModelProvider | null;
    llmModel: string | null;
    /** Whether the note "text leaves the device" was accepted here, for each use. */
    speakerDetectionConsent: boolean;
    premiumVoiceConsent: boolean;
    isPro: boolean;
    adsEnabled: boolean;
    theme: ThemeChoice;
    readerFontSize: number;
    notifyNewChapters: boolean;
    /** Null uses the address that the app was built with. */
    backendUrl: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
    defaultVoiceId: 'kristin',
    speed: 1,
    expression: 'full',
    cacheAheadCount: 2,
    llmProvider: null,
    llmModel: null,
    speakerDetectionConsent: false,
    premiumVoiceConsent: false,
    isPro: false,
    adsEnabled: true,
    theme: 'system',
    readerFontSize: 18,
    notifyNewChapters: false,
    backendUrl: null,
};

export type SettingRange = { min: number; max: number; step: number };

export const SPEED_RANGE: SettingRange = { min: 0.5, max: 3, step: 0.1 };
export const CACHE_AHEAD_RANGE: SettingRange = { min: 1, max: 5, step: 1 };
export const READER_FONT_RANGE: SettingRange = { min: 14, max: 30, step: 1 };

/** The nearest value that the range allows. */
export function snapToRange(value: number, { min, max, step }: SettingRange): number {
    const stepsPerUnit = 1 / step;
    return Math.min(max, Math.max(min, Math.round(value * stepsPerUnit) / stepsPerUnit));
}
