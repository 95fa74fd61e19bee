import { useState } from 'react';
import { View } from 'react-native';

import { Row, RowFrame } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { apiKeys } from '@/runtime/api-keys';
import { PROVIDER_NAMES } from '@/services/providers/provider-names';
import { showFailure } from '@/stores/notice-store';
import { changeSettings } from '@/stores/settings-store';

import { KeyForm, type Typing } from './KeyForm';
import { ProviderChoices } from './ProviderChoices';
import { useProviderList } from './use-provider-list';

async function remove() {
    await apiKeys.remove('premiumVoice');
    changeSettings({ premiumVoiceConsent: false });
}

export function PremiumKeySection({ narratorId, ...typing }: Typing & { narratorId?: string }) {
    const [isPicking, setIsPicking] = useState(false);
    const isSaved = narratorId !== undefined;
    const account = useProviderList(isSaved ? apiKeys.premiumAccount : null);
    const narrator = account.data?.voices.find(({ id }) => id === account.data?.narratorId);

    return (
        <View testID="premium-voice-key">
            <Section title="Premium voice" footer="Streams a story’s voices. Turn it on in a story’s settings.">
                <RowFrame>
                    <KeyForm
                        providerName={PROVIDER_NAMES.elevenlabs}
                        isSaved={isSaved}
                        hint="It is saved once it passes the test."
                        test={() => apiKeys.testPremiumKey(typing.typed)}
                        remove={remove}
                        {...typing}
                    />
                </RowFrame>
                {isSaved && <Row label="Narrator" value={narrator?.name} onPress={() => setIsPicking(true)} />}
            </Section>
            {isPicking && (
                <Sheet title="Narrator" onClose={() => setIsPicking(false)}>
                    <ProviderChoices
                        list={{ ...account, data: account.data?.voices }}
                        chosenId={narrator?.id ?? null}
                        onChoose={(id) => apiKeys.chooseNarrator(id).catch(showFailure)}
                    />
                </Sheet>
            )}
        </View>
    );
}
