import { lazy, Suspense, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShelfNameSheet } from '@/components/shelves/ShelfNameSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import type { Shelf } from '@/models/shelf';
import { useShelves } from '@/stores/library-queries';

// Only this list needs the gesture and animation libraries, which would slow every start.
const ShelfList = lazy(() => import('@/components/shelves/ShelfList'));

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
                        <Suspense>
                            <ShelfList shelves={shelves} onRename={(shelf) => setNaming({ shelf })} />
                        </Suspense>
                    )
                }
            </Loaded>
            <FloatingButton label="New shelf" bottomInset={insets.bottom} onPress={() => setNaming({})} />
            {naming && <ShelfNameSheet shelf={naming.shelf} onClose={() => setNaming(null)} />}
        </Screen>
    );
}
