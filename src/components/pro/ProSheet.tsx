import { Text } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useTask } from '@/hooks/use-task';
import { FREE_IMPORT_CAP } from '@/import/importer';
import { pro } from '@/runtime/pro';
import { showNotice } from '@/stores/notice-store';

export function ProSheet({ onClose }: { onClose(): void }) {
    const buying = useTask();
    const buy = () =>
        buying.run(async () => {
            if (await pro.buy()) {
                showNotice('Pro is unlocked.');
                onClose();
            }
        });

    return (
        <Sheet
            title="Pro"
            onClose={onClose}
            footer={
                <>
                    <Button label="Unlock Pro" busy={buying.isBusy} onPress={buy} />
                    <Text className="text-center text-detail text-muted">{pro.terms}</Text>
                </>
            }
        >
            <Text className="px-1 text-label text-secondary">One purchase, and no subscription.</Text>
            <Section>
                <Row
                    icon="infinite"
                    label="Whole stories"
                    detail={`Import every chapter at once, not just the first ${FREE_IMPORT_CAP}.`}
                />
                <Row
                    icon="flash-outline"
                    label="Cache Ahead"
                    detail="The next chapters are voiced in advance, for smooth listening with the screen locked."
                />
                <Row icon="eye-off-outline" label="No ads" />
            </Section>
            {buying.error && <Banner tone="error" title="The purchase did not go through" message={buying.error} />}
        </Sheet>
    );
}
