import { Pressable, Text } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';

type Props = { storyTitle: string; isLoading: boolean; onPress(): void };

export function MoreHitsRow({ storyTitle, isLoading, onPress }: Props) {
    return (
        <Pressable
            role="button"
            aria-label={`More matches in ${storyTitle}`}
            disabled={isLoading}
            onPress={onPress}
            className="min-h-touch flex-row items-center gap-3 pr-4 pl-15 active:bg-pressed"
        >
            <Text className="text-label font-semibold text-accent">More matches</Text>
            {isLoading && <Spinner />}
        </Pressable>
    );
}
