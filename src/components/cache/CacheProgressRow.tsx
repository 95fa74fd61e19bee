import { Text, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowFrame } from '@/components/ui/Row';
import { retryCacheAhead, useCacheStatus } from '@/runtime/cache-ahead';

import { cacheSummary } from './cache-words';

export function CacheProgressRow() {
    const status = useCacheStatus();
    return (
        <RowFrame>
            <Text testID="cache-status" className="text-detail text-muted">
                {cacheSummary(status)}
            </Text>
            {status.state !== 'idle' && (
                <ProgressBar label="Cache Ahead progress" value={status.chaptersDone / status.chapterCount} />
            )}
            {status.state === 'stopped' && (
                <View className="flex-row items-center gap-2">
                    <Text role="alert" className="flex-1 text-detail text-secondary">
                        {status.problem}
                    </Text>
                    <Button label="Try again" variant="plain" onPress={retryCacheAhead} />
                </View>
            )}
        </RowFrame>
    );
}
