import { Text } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { LibraryChoice } from '@/sync/sync-state';
import { countOf } from '@/utils/count-of';

export type LibraryQuestionProps = { email: string; pendingCount: number; answer(choice: LibraryChoice | null): void };

export function LibraryQuestion({ email, pendingCount, answer }: LibraryQuestionProps) {
    return (
        <Sheet title="Another account’s library" onClose={() => answer(null)}>
            <Text className="text-label text-fg">
                The library on this device was last synced with {email}. You can copy it into the account that you are
                signing in to, or remove it from this device.
            </Text>
            <Text className="text-label text-secondary">
                {pendingCount > 0
                    ? `Removing it loses ${countOf(pendingCount, 'change')} that never synced.`
                    : 'That account has its own copy, unless it has been deleted.'}
            </Text>
            <Button label="Copy it into this account" onPress={() => answer('merge')} />
            <Button label="Remove it from this device" variant="danger" onPress={() => answer('replace')} />
        </Sheet>
    );
}
