import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DictionaryRow } from '@/components/dictionary/DictionaryRow';
import { PronunciationSheet } from '@/components/dictionary/PronunciationSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import type { DictionaryEntry } from '@/models/dictionary-entry';
import { useDictionary } from '@/stores/library-queries';

function EmptyDictionary() {
    return (
        <EmptyState
            icon="text-outline"
            title="No pronunciations yet"
            message="Tap + to teach the voices a name, such as Aelwyn → EL-win. Or press and hold a word while you listen."
        />
    );
}

export default function DictionaryScreen() {
    const dictionary = useDictionary();
    const [editing, setEditing] = useState<{ entry?: DictionaryEntry } | null>(null);
    const insets = useSafeAreaInsets();
    return (
        <Screen title="Dictionary">
            <Loaded query={dictionary}>
                {(entries) => (
                    <FlashList
                        data={entries}
                        keyExtractor={(entry) => entry.id}
                        maintainVisibleContentPosition={{ disabled: true }}
                        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom }}
                        ListEmptyComponent={EmptyDictionary}
                        renderItem={({ item }) => (
                            <DictionaryRow entry={item} onEdit={() => setEditing({ entry: item })} />
                        )}
                    />
                )}
            </Loaded>
            <FloatingButton label="Add a pronunciation" bottomInset={insets.bottom} onPress={() => setEditing({})} />
            {editing && <PronunciationSheet entry={editing.entry} onClose={() => setEditing(null)} />}
        </Screen>
    );
}
