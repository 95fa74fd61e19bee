import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useTask } from '@/hooks/use-task';
import type { Shelf } from '@/models/shelf';
import { randomId } from '@/platform/random-id';
import { database } from '@/runtime/database';
import { saveShelf } from '@/storage/shelf-storage';

type Props = { shelf?: Shelf; onSaved?(shelfId: string): void; onClose(): void };

export function ShelfNameSheet({ shelf, onSaved, onClose }: Props) {
    const savedName = shelf?.name ?? '';
    const [name, setName] = useState(savedName);
    const saving = useTask();

    const save = () =>
        saving.run(async () => {
            const id = shelf?.id ?? randomId();
            await saveShelf(database, id, name);
            onSaved?.(id);
            onClose();
        });

    return (
        <Sheet
            title={shelf ? 'Rename shelf' : 'New shelf'}
            hasUnsavedText={name.trim() !== savedName}
            onClose={onClose}
            footer={<Button label="Save" busy={saving.isBusy} onPress={save} />}
        >
            <TextField
                label="Shelf name"
                placeholder="Bedtime"
                autoFocus
                returnKeyType="done"
                value={name}
                error={saving.error}
                onChangeText={(typed) => {
                    setName(typed);
                    saving.clearError();
                }}
                onSubmitEditing={save}
            />
        </Sheet>
    );
}
