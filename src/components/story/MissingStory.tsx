import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function MissingStory() {
    return (
        <EmptyState icon="book-outline" title="This story is not in your library" message="It may have been deleted.">
            <Button label="Go to the Library" onPress={() => router.dismissTo('/')} />
        </EmptyState>
    );
}
