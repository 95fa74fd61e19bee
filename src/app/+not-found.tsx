import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
    return (
        <Screen title="Not Found">
            <EmptyState icon="compass-outline" title="There is no such screen">
                <Button label="Go to the Library" onPress={() => router.dismissTo('/')} />
            </EmptyState>
        </Screen>
    );
}
