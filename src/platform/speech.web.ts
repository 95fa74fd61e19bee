import type { InstalledVoice, SystemSpeech } from '@/voices/system/system-speech';

// A browser loads its voices late, and says nothing if it has none.
const VOICES_WAIT_MS = 2000;

export function createSystemSpeech(): SystemSpeech {
    const engine: SpeechSynthesis | undefined = globalThis.speechSynthesis;
    let voices = new Map<string, SpeechSynthesisVoice>();
    // Chromium drops the events of an utterance that nothing refers to.
    const unfinished = new Set<SpeechSynthesisUtterance>();

    async function loadVoices(): Promise<SpeechSynthesisVoice[]> {
        const loaded = engine?.getVoices() ?? [];
        if (!engine || loaded.length > 0) {
            return loaded;
        }
        await new Promise((resolve) => {
            engine.addEventListener('voiceschanged', resolve, { once: true });
            setTimeout(resolve, VOICES_WAIT_MS);
        });
        return engine.getVoices();
    }

    return {
        async listVoices() {
            voices = new Map((await loadVoices()).map((voice) => [voice.voiceURI, voice]));
            return [...voices].map(([identifier, voice]): InstalledVoice => {
                const { name, lang: language, localService: isOnDevice } = voice;
                // eSpeak lists each language again for each of its hundred novelty variants, as "English+Robot".
                return {
                    identifier,
                    name,
                    language,
                    isOnDevice,
                    quality: name.includes('+') ? -1 : Number(voice.default),
                };
            });
        },
        speak({ text, voice, rate, pitch, volume }, listener) {
            const utterance = new SpeechSynthesisUtterance(text);
            const isLive = () => unfinished.has(utterance);
            Object.assign(utterance, {
                voice: voices.get(voice.identifier),
                lang: voice.language,
                rate,
                pitch,
                volume,
            });
            utterance.onstart = () => isLive() && listener.onStart();
            utterance.onboundary = ({ name, charIndex }) => isLive() && name === 'word' && listener.onWord(charIndex);
            utterance.onend = () => unfinished.delete(utterance) && listener.onDone();
            utterance.onerror = () => unfinished.delete(utterance) && listener.onError();
            unfinished.add(utterance);
            // With no voice set, the browser would pick one, perhaps on the network. The player's deadline reports it.
            if (utterance.voice) {
                engine?.speak(utterance);
            }
        },
        stop() {
            unfinished.clear();
            engine?.cancel();
        },
    };
}
