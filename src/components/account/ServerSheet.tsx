import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useTask } from '@/hooks/use-task';
import { sync } from '@/runtime/sync';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';
import { parseBackendAddress } from '@/sync/backend-address';

export function ServerSheet({ onClose }: { onClose(): void }) {
    const saved = useSettingsStore((settings) => settings.backendUrl) ?? '';
    const [typed, setTyped] = useState(saved);
    const saving = useTask();

    const save = () =>
        saving.run(async () => {
            changeSettings({ backendUrl: typed.trim() ? parseBackendAddress(typed) : null });
            onClose();
        });

    return (
        <Sheet
            title="Sync server"
            hasUnsavedText={typed.trim() !== saved}
            onClose={onClose}
            footer={<Button label="Save" onPress={save} />}
        >
            <TextField
                label="Server address"
                placeholder="https://sync.example.com"
                hint={sync.builtInAddress ? 'Leave it empty to use the app’s own server.' : ''}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                returnKeyType="done"
                value={typed}
                error={saving.error}
                onChangeText={(text) => {
                    setTyped(text);
                    saving.clearError();
                }}
                onSubmitEditing={save}
            />
        </Sheet>
    );
}
