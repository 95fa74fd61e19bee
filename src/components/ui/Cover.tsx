import { Text, View } from 'react-native';

import { COVER_COLORS } from '@/styles/palette';

type Props = { title: string; width?: number };

function coverInitial(title: string): string {
    return (/[\p{L}\p{N}]/u.exec(title)?.[0] ?? [...title][0] ?? '').toUpperCase();
}

function coverColor(title: string) {
    const sum = [...title].reduce((total, character) => total + character.charCodeAt(0), 0);
    return COVER_COLORS[sum % COVER_COLORS.length];
}

/** A cloth-bound book with the title's initial. The title picks the cloth, so that a story is easy to find again. */
export function Cover({ title, width = 48 }: Props) {
    return (
        <View
            aria-hidden
            className="flex-row overflow-hidden"
            style={{ width, height: (width * 4) / 3, borderRadius: width / 12, backgroundColor: coverColor(title) }}
        >
            <View className="w-[10%] bg-scrim opacity-50" />
            <View className="flex-1 items-center justify-center">
                <Text allowFontScaling={false} className="font-title text-on-accent" style={{ fontSize: width / 2 }}>
                    {coverInitial(title)}
                </Text>
            </View>
        </View>
    );
}
