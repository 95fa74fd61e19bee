import { useLocalSearchParams } from 'expo-router';

import { ImportFlow } from '@/components/import/ImportFlow';
import { FormScreen } from '@/components/ui/FormScreen';

export default function ImportScreen() {
    const { source, share } = useLocalSearchParams<{ source?: string; share?: string }>();
    return (
        <FormScreen title="Import">
            <ImportFlow initialSource={source === 'text' ? 'text' : 'link'} shareId={share} />
        </FormScreen>
    );
}
