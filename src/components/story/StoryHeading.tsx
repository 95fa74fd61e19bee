import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Cover } from '@/components/ui/Cover';
import { useIsShort } from '@/hooks/use-is-short';

type Props = { title: string; author: string | null; children: ReactNode };

export function StoryHeading({ title, author, children }: Props) {
    const isShort = useIsShort();
    return (
        <View className="flex-row gap-4">
            <Cover title={title} width={isShort ? 60 : 78} />
            <View className="flex-1 justify-center gap-0.5">
                <Text
                    role="heading"
                    aria-level={2}
                    numberOfLines={isShort ? 2 : 3}
                    className="font-title text-heading text-fg"
                >
                    {title}
                </Text>
                {author ? (
                    <Text numberOfLines={1} className="text-label text-secondary">
                        {author}
                    </Text>
                ) : null}
                {children}
            </View>
        </View>
    );
}
