import { Text, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';

import type { ImportStep } from './use-import-preview';

const STEPS: Record<ImportStep, { label: string; share: number }> = {
    page: { label: 'Fetching the page…', share: 0.2 },
    contents: { label: 'Finding the chapters…', share: 0.55 },
    'first-chapter': { label: 'Cleaning chapter 1…', share: 0.85 },
    text: { label: 'Preparing the text…', share: 0.5 },
};

export function ImportProgress({ step, onCancel }: { step: ImportStep; onCancel(): void }) {
    const { label, share } = STEPS[step];
    return (
        <View className="gap-3 rounded-card bg-card p-4">
            <View className="flex-row items-center gap-3">
                <Spinner />
                <Text aria-live="polite" className="flex-1 text-label text-fg">
                    {label}
                </Text>
                <Button label="Cancel" variant="plain" className="-my-2 -mr-3" onPress={onCancel} />
            </View>
            <ProgressBar label="Import progress" value={share} />
        </View>
    );
}
