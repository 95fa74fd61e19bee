import { ProviderChoices } from '@/components/keys/ProviderChoices';
import type { ProviderList } from '@/components/keys/use-provider-list';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { database } from '@/runtime/database';
import { whyVoiceIsMissing } from '@/runtime/neural-voice';
import { player } from '@/runtime/player';
import type { PremiumAccount } from '@/services/api-keys';
import { NARRATOR_VOICE, type Character } from '@/speakers/cast';
import { changeCharacter } from '@/storage/speaker-storage';
import { showFailure } from '@/stores/notice-store';
import { CHARACTER_VOICES } from '@/voices/neural/voice-catalog';
import { premiumVoiceOf } from '@/voices/premium/premium-casting';

const SAMPLE = '“I know the way. Stay close, and keep your lantern low.”';

type Props = {
    storyId: string;
    character: Character;
    /** Null where the premium voice does not read this story. */
    account: ProviderList<PremiumAccount> | null;
    onClose(): void;
};

export function CharacterSheet({ storyId, character, account, onClose }: Props) {
    const change = (edit: Partial<Character>) =>
        changeCharacter(database, storyId, character.name, edit).catch(showFailure);

    return (
        <Sheet title={character.name} onClose={onClose}>
            {account && (
                <ProviderChoices
                    title="Premium voice"
                    list={{ ...account, data: account.data?.voices }}
                    chosenId={account.data ? premiumVoiceOf(character, account.data) : null}
                    onChoose={(premiumVoiceId) => change({ premiumVoiceId })}
                />
            )}
            <Section title="On-device voice">
                <ChoiceRow
                    role="radio"
                    label="Narrator"
                    detail="The voice that reads the story"
                    checked={character.voiceId === NARRATOR_VOICE}
                    onPress={() => change({ voiceId: NARRATOR_VOICE })}
                />
                {CHARACTER_VOICES.filter(({ id }) => !whyVoiceIsMissing(id)).map(({ id, name, description }) => (
                    <ChoiceRow
                        key={id}
                        role="radio"
                        label={name}
                        detail={description}
                        checked={character.voiceId === id}
                        onPress={() => change({ voiceId: id })}
                    >
                        <IconButton
                            icon="play-circle-outline"
                            label={`Preview ${name}`}
                            size={26}
                            color="accent"
                            onPress={() => player.preview({ text: SAMPLE, language: 'en', voiceId: id })}
                        />
                    </ChoiceRow>
                ))}
            </Section>
        </Sheet>
    );
}
