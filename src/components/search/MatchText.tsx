import { Text } from 'react-native';

import type { Snippet } from '@/search/find-matches';

type Props = { snippet: Snippet; className: string };

export function MatchText({ snippet: { before, match, after }, className }: Props) {
    return (
        <Text className={className}>
            {before}
            <Text testID="search-match" className="bg-highlight-word text-fg">
                {match}
            </Text>
            {after}
        </Text>
    );
}
