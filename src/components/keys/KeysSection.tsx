import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { PROVIDER_NAMES } from '@/services/providers/provider-names';

import { useSavedKeys } from './use-saved-keys';

export function KeysSection() {
    const names = Object.values(useSavedKeys()).flatMap((saved) => (saved ? [PROVIDER_NAMES[saved.provider]] : []));
    return (
        <Section title="Your own services">
            <Row
                icon="key-outline"
                label="API keys"
                detail={names.join(', ') || 'For speaker detection and premium voices'}
                onPress={() => router.push('/api-keys')}
            />
        </Section>
    );
}
