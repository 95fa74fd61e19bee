import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { FREE_IMPORT_CAP, type ImportCap } from '@/import/importer';
import { useSettingsStore } from '@/stores/settings-store';

import { capMessage } from './cap-message';
import { ProSheet } from './ProSheet';

export function CapNotice({ cap }: { cap: ImportCap | null | undefined }) {
    const isPro = useSettingsStore((settings) => settings.isPro);
    const [isOffering, setIsOffering] = useState(false);
    if (!cap || isPro) {
        return null;
    }
    return (
        <>
            <Banner
                icon="sparkles"
                title={`Free imports stop at ${FREE_IMPORT_CAP} chapters`}
                message={capMessage(cap)}
                action={{ label: 'Get Pro', onPress: () => setIsOffering(true) }}
            />
            {isOffering && <ProSheet onClose={() => setIsOffering(false)} />}
        </>
    );
}
