import type { ExpressionLevel } from '@/models/settings';
import { isEnglish } from '@/utils/language';
import { NEURAL_VOICES, isNeuralVoice } from '@/voices/neural/voice-catalog';
import type { InstalledVoice } from '@/voices/system/system-speech';
import { BEST_SYSTEM_VOICE, systemVoiceId, type SystemVoices } from '@/voices/system/system-voices';
import type { SpeechRequest, VoiceOption } from '@/voices/voice';

import type { Line } from './line';

export type VoiceChoice = {
    voiceId: string;
    language: string;
    expression: ExpressionLevel;
    /** Asked once for each chapter. */
    options(): VoiceOption[];
};

/** Which voice says a line, given those that have failed. */
export type Casting = {
    language: string;
    expression: ExpressionLevel;
    /** Null means the system voice. */
    optionFor(line: Line): VoiceOption | null;
    requestFor(line: Line, isUrgent: boolean): SpeechRequest;
    /** For the rest of the line's chapter. */
    dropOption(option: VoiceOption, line: Line, reason: string): void;
    /** Undefined while it is being looked up, and null where there is none that works. */
    systemVoice(): InstalledVoice | null | undefined;
    systemFailed(): void;
    systemWorked(): void;
    /** Why no voice is left. */
    failure(): string;
};

export type CastingSetup = {
    systemVoices: SystemVoices;
    /** The plain neural voice, which also stands in for a system voice that is missing or broken. */
    neuralOption: VoiceOption;
    notify(message: string): void;
};

const TRIES_FOR_EACH_VOICE = 2;
const SYSTEM_VOICES_TRIED = 2;

export function createCasting(setup: CastingSetup, choice: VoiceChoice): Casting {
    const { voiceId, language, expression } = choice;
    const standIn = isEnglish(language) ? setup.neuralOption : null;
    const chapters = new WeakMap<object, { options: VoiceOption[]; dropped: Set<string> }>();
    let systemVoices: InstalledVoice[] | undefined;
    let isLookingUp = false;
    let strikes = 0;
    let systemProblem = `This device has no offline voice for the story's language (${language}). Install one in its speech settings, or correct the language in Story Settings.`;
    let optionProblem = '';

    function chapterOf(line: Line) {
        const key = line.chapter ?? choice;
        const chapter = chapters.get(key) ?? { options: choice.options(), dropped: new Set<string>() };
        chapters.set(key, chapter);
        return chapter;
    }

    function announceStandIn(): void {
        if (standIn && choice.options().length === 0) {
            setup.notify('No system voice is working, so the neural voice is reading.');
        }
    }

    async function lookUp(): Promise<void> {
        const installed = await setup.systemVoices.forLanguage(language);
        const chosen = installed.find((voice) => systemVoiceId(voice) === voiceId);
        const others = installed.filter((voice) => voice !== chosen);
        systemVoices = (chosen ? [chosen, ...others] : others).slice(0, SYSTEM_VOICES_TRIED);
        if (installed.length === 0) {
            announceStandIn();
        } else if (!chosen && voiceId.startsWith(`${BEST_SYSTEM_VOICE}:`)) {
            setup.notify(`The chosen voice can't read this story on this device, so ${installed[0]!.name} is reading.`);
        }
    }

    function systemFailed(): void {
        if (++strikes < TRIES_FOR_EACH_VOICE || !systemVoices) {
            return;
        }
        const [failed, ...rest] = systemVoices;
        strikes = 0;
        systemVoices = rest;
        systemProblem = "The system voice isn't responding. Check the device's speech settings.";
        if (rest[0]) {
            setup.notify(`The voice ${failed?.name} stopped working, so ${rest[0].name} is reading.`);
            return;
        }
        announceStandIn();
    }

    return {
        language,
        expression,
        optionFor(line) {
            const { options, dropped } = chapterOf(line);
            const candidates = standIn && systemVoices?.length === 0 ? [...options, standIn] : options;
            return candidates.find(({ name }) => !dropped.has(name)) ?? null;
        },
        requestFor: (line, isUrgent) => ({
            chapterId: line.kind === 'text' ? line.chapter!.id : null,
            sentence: line.said,
            voiceId: isNeuralVoice(voiceId) ? voiceId : NEURAL_VOICES[0]!.id,
            expression,
            isUrgent,
        }),
        dropOption(option, line, reason) {
            chapterOf(line).dropped.add(option.name);
            optionProblem = reason;
            setup.notify(reason);
        },
        systemVoice() {
            if (!isLookingUp) {
                isLookingUp = true;
                void lookUp();
            }
            return systemVoices && (systemVoices[0] ?? null);
        },
        systemFailed,
        systemWorked: () => void (strikes = 0),
        failure: () => `${optionProblem} ${systemProblem}`.trim(),
    };
}
