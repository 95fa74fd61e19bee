import { useState } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { whyVoiceIsMissing } from '@/runtime/neural-voice';
import { player } from '@/runtime/player';
import { isEnglish } from '@/utils/language';
import { NEURAL_VOICES } from '@/voices/neural/voice-catalog';

import { useSystemVoices } from './use-system-voices';
import { BEST_SYSTEM_CHOICE, type VoiceChoice } from './voice-options';

const ENGLISH_SAMPLE = 'The door burst open. “Run!” she shouted, and we ran.';
// A device can list dozens for one language.
const FIRST_SHOWN = 4;

type Props = {
    title: string;
    language: string;
    /** What a preview says in a story that is not English. */
    ownWords?: string;
    chosenId: string | null;
    /** For a story: the name of the default voice, and the way to go back to it. */
    fallback?: { name: string; onChoose(): void };
    onChoose(voiceId: string): void;
    onClose(): void;
};

export function VoiceSheet({ title, language, ownWords, chosenId, fallback, onChoose, onClose }: Props) {
    const installed = useSystemVoices(language);
    const [shownCount, setShownCount] = useState(FIRST_SHOWN);
    const allowsNeural = isEnglish(language);
    const text = allowsNeural || !ownWords ? ENGLISH_SAMPLE : ownWords;
    const system = [BEST_SYSTEM_CHOICE, ...(installed ?? [])];

    const row = ({ id, name, description }: VoiceChoice, disabled = false) => (
        <ChoiceRow
            key={id}
            role="radio"
            label={name}
            detail={description}
            checked={id === chosenId && !disabled}
            disabled={disabled}
            onPress={() => onChoose(id)}
        >
            <IconButton
                icon="play-circle-outline"
                label={`Preview ${name}`}
                size={26}
                color="accent"
                disabled={disabled}
                onPress={() => player.preview({ text, language, voiceId: id })}
            />
        </ChoiceRow>
    );

    return (
        <Sheet title={title} onClose={onClose}>
            {fallback && (
                <Section>
                    <ChoiceRow
                        role="radio"
                        label="Default"
                        detail={fallback.name}
                        checked={chosenId === null}
                        onPress={fallback.onChoose}
                    />
                </Section>
            )}
            <Section
                title="Neural voices"
                footer={
                    allowsNeural
                        ? 'They run on this device, and read English only.'
                        : 'They read English only, and this story is in another language.'
                }
            >
                {NEURAL_VOICES.map((voice) => {
                    const whyMissing = whyVoiceIsMissing(voice.id);
                    return row(
                        { ...voice, description: whyMissing ?? voice.description },
                        !allowsNeural || whyMissing !== null,
                    );
                })}
            </Section>
            <Section
                title="System voices"
                footer={
                    installed?.length === 0
                        ? 'This device lists no voice for the language. Add one in its speech settings.'
                        : undefined
                }
            >
                {system.filter(({ id }, place) => place < shownCount || id === chosenId).map((voice) => row(voice))}
                {installed === null && <Row label="Looking for voices…" busy />}
                {system.length > shownCount && (
                    <Row
                        icon="chevron-down"
                        label="More voices"
                        chevron={false}
                        onPress={() => setShownCount(Infinity)}
                    />
                )}
            </Section>
        </Sheet>
    );
}
