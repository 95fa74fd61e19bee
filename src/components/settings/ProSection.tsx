import { useState } from 'react';

import { CacheProgressRow } from '@/components/cache/CacheProgressRow';
import { ProSheet } from '@/components/pro/ProSheet';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { useTask } from '@/hooks/use-task';
import { CACHE_AHEAD_RANGE } from '@/models/settings';
import { pro } from '@/runtime/pro';
import { showFailure, showNotice } from '@/stores/notice-store';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

export function ProSection() {
    const { isPro, cacheAheadCount } = useSettingsStore();
    const [isOffering, setIsOffering] = useState(false);
    const restoring = useTask(showFailure);
    const restore = () =>
        restoring.run(async () =>
            showNotice((await pro.restore()) ? 'Pro is restored.' : 'No earlier purchase was found.'),
        );

    return (
        <Section title="Pro">
            {isPro ? (
                <Row icon="sparkles" label="Pro is unlocked" detail="Whole stories, Cache Ahead and no ads" />
            ) : (
                <Row
                    icon="sparkles-outline"
                    label="Get Pro"
                    detail="Whole stories, Cache Ahead and no ads"
                    onPress={() => setIsOffering(true)}
                />
            )}
            <Row
                icon="flash-outline"
                label="Cache Ahead"
                detail={`Chapters voiced in advance${isPro ? '' : ', with Pro'}`}
            >
                <Stepper
                    label="Cache Ahead chapters"
                    value={cacheAheadCount}
                    range={CACHE_AHEAD_RANGE}
                    onChange={(count) => changeSettings({ cacheAheadCount: count })}
                />
            </Row>
            {isPro && <CacheProgressRow />}
            <Row icon="refresh" label="Restore purchase" chevron={false} busy={restoring.isBusy} onPress={restore} />
            {isOffering && <ProSheet onClose={() => setIsOffering(false)} />}
        </Section>
    );
}
