import { Pressable, Text, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { DictionaryEntry } from '@/models/dictionary-entry';
import { player } from '@/runtime/player';

export function DictionaryRow({ entry, onEdit }: { entry: DictionaryEntry; onEdit(): void }) {
    const { term, phonetic, caseSensitive } = entry;
    return (
        <View className="flex-row items-center border-b border-border pr-2">
            <Pressable
                role="button"
                aria-label={`Edit ${term}: ${phonetic}${caseSensitive ? ', case-sensitive' : ''}`}
                onPress={onEdit}
                className="flex-1 gap-0.5 px-4 py-3 active:bg-pressed"
            >
                <Text numberOfLines={2} className="font-title text-story text-fg">
                    {term}
                </Text>
                <Text numberOfLines={2} className="text-detail text-secondary">
                    {`→ ${phonetic}${caseSensitive ? '  ·  case-sensitive' : ''}`}
                </Text>
            </Pressable>
            <IconButton
                icon="volume-medium-outline"
                label={`Preview ${term}`}
                color="accent"
                onPress={() => player.preview({ text: term, pronunciation: entry })}
            />
        </View>
    );
}
