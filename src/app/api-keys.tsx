import { useState } from 'react';
import { Text } from 'react-native';

import { LanguageModelSection } from '@/components/keys/LanguageModelSection';
import { PremiumKeySection } from '@/components/keys/PremiumKeySection';
import { useSavedKeys } from '@/components/keys/use-saved-keys';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { WHERE_KEYS_LIVE } from '@/platform/key-keeping';

export default function ApiKeysScreen() {
    const saved = useSavedKeys();
    const [modelKey, setModelKey] = useState('');
    const [voiceKey, setVoiceKey] = useState('');
    useDiscardGuard(Boolean(modelKey || voiceKey));

    return (
        <FormScreen title="API keys">
            <Text className="px-1 text-detail text-secondary">
                Optional, and billed to you by each provider. {WHERE_KEYS_LIVE} They never sync.
            </Text>
            <LanguageModelSection savedProvider={saved.languageModel?.provider} typed={modelKey} onType={setModelKey} />
            <PremiumKeySection narratorId={saved.premiumVoice?.narratorId} typed={voiceKey} onType={setVoiceKey} />
        </FormScreen>
    );
}
