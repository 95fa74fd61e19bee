import Constants from 'expo-constants';
import { router } from 'expo-router';

import { AccountRow } from '@/components/account/AccountRow';
import { KeysSection } from '@/components/keys/KeysSection';
import { LibrarySection } from '@/components/settings/LibrarySection';
import { ListeningSection } from '@/components/settings/ListeningSection';
import { ProSection } from '@/components/settings/ProSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { FormScreen } from '@/components/ui/FormScreen';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

export default function SettingsScreen() {
    return (
        <FormScreen>
            <Section title="Account">
                <AccountRow />
            </Section>
            <ListeningSection />
            <LibrarySection />
            <KeysSection />
            <ThemeSection />
            <ProSection />
            <Section title="About">
                <Row icon="document-text-outline" label="Licences" onPress={() => router.push('/licences')} />
                <Row icon="information-circle-outline" label="Version" value={Constants.expoConfig?.version} />
            </Section>
        </FormScreen>
    );
}
