import { useState } from 'react';

import { useProviderList } from '@/components/keys/use-provider-list';
import { useSavedKeys } from '@/components/keys/use-saved-keys';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Story } from '@/models/story';
import { apiKeys } from '@/runtime/api-keys';
import { findSpeakersNow, useDetectionStatus } from '@/runtime/speaker-detection';
import { neuralVoiceIdOf } from '@/runtime/story-voices';
import type { Character } from '@/speakers/cast';
import { listCast } from '@/storage/speaker-storage';
import { mirrorQuery } from '@/stores/mirror-query';
import { showFailure } from '@/stores/notice-store';
import { useSettingsStore } from '@/stores/settings-store';
import { countOf } from '@/utils/count-of';
import { CHARACTER_VOICES } from '@/voices/neural/voice-catalog';
import { premiumVoiceOf } from '@/voices/premium/premium-casting';

import { CharacterSheet } from './CharacterSheet';

// A long serial has hundreds, and most speak once.
const FIRST_SHOWN = 8;

const useCast = mirrorQuery(['speakers'], listCast);

export function CharacterList({ story }: { story: Story }) {
    const query = useCast(story.id);
    const cast = query.data ?? [];
    const status = useDetectionStatus((statuses) => statuses[story.id]);
    const hasConsent = useSettingsStore((settings) => settings.premiumVoiceConsent);
    const hasKey = Boolean(useSavedKeys().premiumVoice);
    const isPremium = story.premiumVoice && hasConsent && hasKey;
    const account = useProviderList(isPremium ? apiKeys.premiumAccount : null);
    const [shownCount, setShownCount] = useState(FIRST_SHOWN);
    const [openName, setOpenName] = useState<string>();
    const open = cast.find(({ name }) => name === openName);
    const problem = query.error ?? status?.problem;
    const retry = query.error ? query.reload : () => findSpeakersNow(story.id).catch(showFailure);

    function voiceName(character: Character): string {
        const premiumId = account.data && premiumVoiceOf(character, account.data);
        const premium = account.data?.voices.find(({ id }) => id === premiumId);
        return (premium ?? CHARACTER_VOICES.find(({ id }) => id === character.voiceId))?.name ?? 'Narrator';
    }

    return (
        <>
            {problem ? (
                <Banner
                    tone="error"
                    title="Speakers could not be found"
                    message={problem}
                    action={{ label: 'Try again', onPress: retry }}
                />
            ) : null}
            <Section
                title="Characters"
                footer={
                    isPremium || neuralVoiceIdOf(story)
                        ? undefined
                        : 'A system voice reads every part itself. Characters need a neural or the premium voice.'
                }
            >
                {cast.slice(0, shownCount).map((character) => (
                    <Row
                        key={character.name}
                        label={character.name}
                        detail={countOf(character.chapterCount, 'chapter')}
                        value={voiceName(character)}
                        onPress={() => setOpenName(character.name)}
                    />
                ))}
                {cast.length > shownCount && (
                    <Row
                        icon="chevron-down"
                        label={`All ${cast.length} characters`}
                        chevron={false}
                        onPress={() => setShownCount(Infinity)}
                    />
                )}
                {status?.isWorking && <Row label="Finding speakers…" busy />}
                {cast.length === 0 && !status?.isWorking && (
                    <Row label="No one yet" detail="Characters appear as you listen to chapters with dialogue" />
                )}
            </Section>
            {open && (
                <CharacterSheet
                    storyId={story.id}
                    character={open}
                    account={isPremium ? account : null}
                    onClose={() => setOpenName(undefined)}
                />
            )}
        </>
    );
}
