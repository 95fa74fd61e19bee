import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import type { Shelf } from '@/models/shelf';

type Props = { shelves: Shelf[]; chosenId: string | null; onChoose(shelfId: string | null): void };

export function ShelfTabs({ shelves, chosenId, onChoose }: Props) {
    return (
        <View>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4 pb-2">
                <View role="tablist" aria-label="Shelves" className="flex-row gap-2">
                    {[{ id: null, name: 'All' }, ...shelves].map(({ id, name }) => (
                        <Pill
                            key={id}
                            role="tab"
                            label={name}
                            selected={id === chosenId}
                            onPress={() => onChoose(id)}
                        />
                    ))}
                </View>
                <Pill label="Shelves" icon="albums-outline" onPress={() => router.push('/shelves')} />
            </ScrollView>
        </View>
    );
}
