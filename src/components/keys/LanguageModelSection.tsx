import { useState } from 'react';
import { View } from 'react-native';

import { Row, RowFrame } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import type { LanguageModelProvider } from '@/models/settings';
import { apiKeys } from '@/runtime/api-keys';
import { retrySpeakerDetection } from '@/runtime/speaker-detection';
import { LANGUAGE_MODEL_PROVIDERS, PROVIDER_NAMES } from '@/services/providers/provider-names';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

import { KeyForm, type Typing } from './KeyForm';
import { ProviderChoices } from './ProviderChoices';
import { listModels, useProviderList } from './use-provider-list';

const PROVIDER_OPTIONS = LANGUAGE_MODEL_PROVIDERS.map((value) => ({ value, label: PROVIDER_NAMES[value] }));

function chooseModel(llmModel: string) {
    changeSettings({ llmModel });
    retrySpeakerDetection();
}

async function test(provider: LanguageModelProvider, typed: string) {
    const models = await apiKeys.testLanguageModelKey(provider, typed);
    const { llmModel } = useSettingsStore.getState();
    changeSettings({ llmProvider: provider });
    chooseModel((models.find(({ id }) => id === llmModel) ?? models[0]!).id);
}

async function remove() {
    await apiKeys.remove('languageModel');
    changeSettings({ llmProvider: null, llmModel: null, speakerDetectionConsent: false });
}

export function LanguageModelSection({ savedProvider, ...typing }: Typing & { savedProvider?: LanguageModelProvider }) {
    const { llmProvider, llmModel } = useSettingsStore();
    const [picked, setPicked] = useState<LanguageModelProvider>();
    const [isPickingModel, setIsPickingModel] = useState(false);
    const models = useProviderList(isPickingModel ? listModels : null);
    const provider = picked ?? savedProvider ?? llmProvider ?? 'openai';
    const isSaved = provider === savedProvider;

    return (
        <View testID="language-model-key">
            <Section title="Language model" footer="Works out who says each line. Turn it on in a story’s settings.">
                <RowFrame>
                    <Segments
                        label="Provider"
                        options={PROVIDER_OPTIONS}
                        value={provider}
                        onChange={(value) => setPicked(value)}
                    />
                    <KeyForm
                        key={provider}
                        providerName={PROVIDER_NAMES[provider]}
                        isSaved={isSaved}
                        hint={
                            savedProvider
                                ? `If it passes the test, it replaces your ${PROVIDER_NAMES[savedProvider]} key.`
                                : 'It is saved once it passes the test.'
                        }
                        test={() => test(provider, typing.typed)}
                        remove={remove}
                        {...typing}
                    />
                </RowFrame>
                {isSaved && <Row label="Model" value={llmModel ?? 'Default'} onPress={() => setIsPickingModel(true)} />}
            </Section>
            {isPickingModel && (
                <Sheet title="Model" onClose={() => setIsPickingModel(false)}>
                    <ProviderChoices list={models} chosenId={llmModel} onChoose={chooseModel} />
                </Sheet>
            )}
        </View>
    );
}
