import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { InstalledVoice, SystemSpeech } from '@/voices/system/system-speech';

/** `needsNetwork` comes from our patch, on Android. */
type NativeVoice = Speech.Voice & { needsNetwork?: boolean };

/** Apple's scale is not linear: above normal pace, a fifth more is about twice as fast. */
function nativeRate(rate: number): number {
    return Platform.OS === 'ios' && rate > 1 ? 1 + 0.2 * (rate - 1) : rate;
}

function qualityOf({ identifier, quality }: NativeVoice): number {
    // Apple lists its novelty and Eloquence voices among the ordinary ones, and the library its premium ones as default.
    if (/^com\.apple\.(speech\.synthesis|eloquence)\./.test(identifier)) {
        return -1;
    }
    return identifier.includes('.premium.') ? 2 : Number(quality === Speech.VoiceQuality.Enhanced);
}

function describe(voice: NativeVoice): InstalledVoice {
    const { identifier, name, language, needsNetwork } = voice;
    const isOnDevice = Platform.OS === 'ios' || needsNetwork === false;
    return { identifier, name, language, isOnDevice, quality: qualityOf(voice) };
}

export function createSystemSpeech(): SystemSpeech {
    let generation = 0;

    return {
        listVoices: async () => (await Speech.getAvailableVoicesAsync()).map(describe),
        speak({ text, voice, rate, pitch, volume }, listener) {
            const mine = generation;
            const isLive = () => mine === generation;
            // Text past the limit would fail without any event. Only a single word can be that long.
            Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
                voice: voice.identifier,
                // Android takes a language with a region for an unknown one.
                language: Platform.OS === 'android' ? voice.language.split('-')[0] : voice.language,
                // All three each time, because Android keeps the last values.
                rate: nativeRate(rate),
                pitch,
                volume,
                onStart: () => void (isLive() && listener.onStart()),
                onBoundary: ({ charIndex }: { charIndex: number }) => void (isLive() && listener.onWord(charIndex)),
                onDone: () => void (isLive() && listener.onDone()),
                onError: () => void (isLive() && listener.onError()),
                // Not by our own stop: another app or the system cut it off.
                onStopped: () => void (isLive() && listener.onError()),
            });
        },
        stop() {
            generation++;
            Speech.stop().catch(console.warn);
        },
    };
}
