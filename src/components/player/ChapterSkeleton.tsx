import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const LINE_WIDTHS = ['100%', '94%', '98%', '61%', '97%', '100%', '92%', '38%'] as const;

export function ChapterSkeleton() {
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Loading the chapter"
            className="flex-1 gap-4 overflow-hidden p-6"
        >
            {LINE_WIDTHS.map((width, line) => (
                <Skeleton key={line} width={width} />
            ))}
        </View>
    );
}
