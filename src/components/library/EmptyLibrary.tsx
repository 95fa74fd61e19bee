import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyLibrary() {
    return (
        <EmptyState
            icon="headset-outline"
            title="No stories yet"
            message="Paste a link to any chapter of a web serial, and hear the whole story read aloud."
        >
            <Button label="Import a link" icon="link" onPress={() => router.push('/import')} />
            <Button
                label="Paste text"
                icon="document-text-outline"
                variant="secondary"
                onPress={() => router.push('/import?source=text')}
            />
        </EmptyState>
    );
}
