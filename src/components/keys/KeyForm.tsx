import { useState } from 'react';
import { View } from 'react-native';

import { PasteButton } from '@/components/import/PasteButton';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useChoices } from '@/hooks/use-choices';
import { useTask } from '@/hooks/use-task';

export type Typing = { typed: string; onType(text: string): void };

type Props = Typing & {
    providerName: string;
    isSaved: boolean;
    /** Shown until a key is saved. */
    hint: string;
    test(): Promise<void>;
    remove(): Promise<void>;
};

/** A saved key is never read back into the field. */
export function KeyForm({ providerName, isSaved, hint, typed, onType, test, remove }: Props) {
    const ask = useChoices();
    const testing = useTask();
    const [hasPassed, setHasPassed] = useState(false);
    const savedHint = hasPassed ? 'The key works, and is saved.' : 'A key is saved. Test a new one to replace it.';

    function type(text: string) {
        onType(text);
        setHasPassed(false);
        testing.clearError();
    }

    const runTest = () =>
        testing.run(async () => {
            await test();
            onType('');
            setHasPassed(true);
        });

    const askToRemove = () =>
        ask({
            title: `Remove the ${providerName} key?`,
            message: 'No more text is sent from this device until you add a key and allow it again.',
            choices: [{ label: 'Remove key', destructive: true, run: () => remove().then(testing.clearError) }],
        });

    return (
        <>
            <TextField
                label={`${providerName} key`}
                placeholder={isSaved ? '••••••••••••' : 'Paste your key'}
                hint={isSaved ? savedHint : hint}
                error={testing.error}
                secureTextEntry
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                returnKeyType="done"
                editable={!testing.isBusy}
                value={typed}
                onChangeText={type}
                onSubmitEditing={runTest}
                accessory={<PasteButton onPaste={type} />}
            />
            <View className="flex-row gap-2">
                <Button label="Test" busy={testing.isBusy} onPress={runTest} className="flex-1" />
                {isSaved && <Button label="Remove" variant="danger" onPress={askToRemove} className="flex-1" />}
            </View>
        </>
    );
}
