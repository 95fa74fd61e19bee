import { useState } from 'react';
import { Text } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTask } from '@/hooks/use-task';
import { sync } from '@/runtime/sync';
import { showNotice } from '@/stores/notice-store';

import { PasswordField } from './PasswordField';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
    const [password, setPassword] = useState('');
    const deleting = useTask();

    const confirm = () =>
        deleting.run(async () => {
            await sync.deleteAccount(password);
            showNotice('Your account was deleted.');
        });

    return (
        <Sheet
            title="Delete account"
            onClose={onClose}
            footer={
                <Button
                    label="Delete for good"
                    variant="danger"
                    disabled={!password}
                    busy={deleting.isBusy}
                    onPress={confirm}
                />
            }
        >
            <Text className="text-label text-fg">
                This erases your account and all that the server holds for it, and cannot be undone. The library on each
                of your devices stays.
            </Text>
            <PasswordField
                returnKeyType="done"
                value={password}
                error={deleting.error}
                onChangeText={(typed) => {
                    setPassword(typed);
                    deleting.clearError();
                }}
            />
        </Sheet>
    );
}
