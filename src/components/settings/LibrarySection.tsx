import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { requestNotificationPermission } from '@/runtime/auto-import';
import { showFailure } from '@/stores/notice-store';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

async function setNotifications(isOn: boolean) {
    if (isOn && !(await requestNotificationPermission())) {
        throw new Error('Notifications are not allowed. Allow them in this device’s settings, then try again.');
    }
    changeSettings({ notifyNewChapters: isOn });
}

export function LibrarySection() {
    const notifyNewChapters = useSettingsStore((settings) => settings.notifyNewChapters);
    return (
        <Section title="Library">
            <Row icon="albums-outline" label="Shelves" onPress={() => router.push('/shelves')} />
            <SwitchRow
                icon="notifications-outline"
                label="New chapter notifications"
                detail="For stories with auto-import on"
                value={notifyNewChapters}
                onChange={(isOn) => setNotifications(isOn).catch(showFailure)}
            />
        </Section>
    );
}
