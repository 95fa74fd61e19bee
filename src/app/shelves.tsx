import { useState } from 'react';
import { Text } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShelfList } from '@/components/shelves/ShelfList';
import { ShelfNameSheet } from '@/components/shelves/ShelfNameSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import type { Shelf } from '@/models/shelf';
import { useShelves } from '@/stores/library-queries';

export default function ShelvesScreen() {
    const shelvesQuery = useShelves();
    const [naming, setNaming] = useState<{ shelf?: Shelf } | null>(null);
    const insets = useSafeAreaInsets();
    return (
        <Screen title="Shelves">
            <Loaded query={shelvesQuery}>
                {(shelves) =>
                    shelves.length === 0 ? (
                        <EmptyState
                            icon="albums-outline"
                            title="No shelves yet"
                            message="Tap + to make one. Each shelf becomes a tab in the Library."
                        />
                    ) : (
                        <ScrollView
                            contentContainerStyle={{
                                padding: 14,
                                paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom,
                            }}
                        >
                            <ShelfList shelves={shelves} onRename={(shelf) => setNaming({ shelf })} />
                            <Text className="px-1 text-detail text-muted">
                                Tap a shelf to rename or delete it. Drag its handle to reorder.
                            </Text>
                        </ScrollView>
                    )
                }
            </Loaded>
            <FloatingButton label="New shelf" bottomInset={insets.bottom} onPress={() => setNaming({})} />
            {naming && <ShelfNameSheet shelf={naming.shelf} onClose={() => setNaming(null)} />}
        </Screen>
    );
}
