import { useEffect } from 'react';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { useChoices, type Choice } from '@/hooks/use-choices';
import type { Shelf } from '@/models/shelf';
import { database } from '@/runtime/database';
import { deleteShelf, moveShelf } from '@/storage/shelf-storage';
import { useStories } from '@/stores/library-queries';
import { showFailure } from '@/stores/notice-store';
import { countOf } from '@/utils/count-of';

import { DraggableRow } from './DraggableRow';

export default function ShelfList({ shelves, onRename }: { shelves: Shelf[]; onRename(shelf: Shelf): void }) {
    const ask = useChoices();
    const insets = useSafeAreaInsets();
    const stories = useStories().data;
    const rowHeight = Math.round(28 + 40 * useWindowDimensions().fontScale);
    const order = useSharedValue(shelves.map(({ id }) => id));
    useEffect(() => order.set(shelves.map(({ id }) => id)), [order, shelves]);

    const move = (shelf: Shelf, position: number) =>
        moveShelf(database, shelf.id, position).catch((error: unknown) => {
            order.set(shelves.map(({ id }) => id));
            showFailure(error);
        });

    const askToDelete = (shelf: Shelf) =>
        ask({
            title: `Delete “${shelf.name}”?`,
            message: 'Its stories stay in All.',
            choices: [{ label: 'Delete shelf', destructive: true, run: () => deleteShelf(database, shelf.id) }],
        });

    // Moving is here too, because a screen reader or a keyboard cannot drag.
    const choicesFor = (shelf: Shelf, position: number): Choice[] => [
        { label: 'Rename', run: () => onRename(shelf) },
        ...(position > 0 ? [{ label: 'Move up', run: () => move(shelf, position - 1) }] : []),
        ...(position < shelves.length - 1 ? [{ label: 'Move down', run: () => move(shelf, position + 1) }] : []),
        { label: 'Delete', destructive: true, run: () => askToDelete(shelf) },
    ];

    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <ScrollView
                contentContainerStyle={{ padding: 14, paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom }}
            >
                <View style={{ height: shelves.length * rowHeight }}>
                    {shelves.map((shelf, position) => (
                        <DraggableRow
                            key={shelf.id}
                            id={shelf.id}
                            order={order}
                            height={rowHeight}
                            onDrop={(to) => move(shelf, to)}
                        >
                            <Pressable
                                role="button"
                                onPress={() => ask({ title: shelf.name, choices: choicesFor(shelf, position) })}
                                className="flex-1 justify-center pl-4 active:bg-pressed"
                            >
                                <Text numberOfLines={1} className="text-label font-semibold text-fg">
                                    {shelf.name}
                                </Text>
                                <Text className="text-detail text-muted">
                                    {stories &&
                                        countOf(
                                            stories.filter(({ shelfIds }) => shelfIds.includes(shelf.id)).length,
                                            'story',
                                            'stories',
                                        )}
                                </Text>
                            </Pressable>
                        </DraggableRow>
                    ))}
                </View>
                <Text className="px-1 text-detail text-muted">
                    Tap a shelf to rename or delete it. Drag its handle to reorder.
                </Text>
            </ScrollView>
        </GestureHandlerRootView>
    );
}
