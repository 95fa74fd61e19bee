import { lazy, Suspense } from 'react';

import { CreditSection } from '@/components/licences/CreditSection';
import { DATA_CREDITS } from '@/components/licences/data-credits';
import { FormScreen } from '@/components/ui/FormScreen';
import { Spinner } from '@/components/ui/Spinner';

// The licence texts are large, so launch does not load them.
const LibraryCredits = lazy(() => import('@/components/licences/LibraryCredits'));

export default function LicencesScreen() {
    return (
        <FormScreen title="Licences">
            <CreditSection title="Voices and data" credits={DATA_CREDITS} />
            <Suspense fallback={<Spinner />}>
                <LibraryCredits />
            </Suspense>
        </FormScreen>
    );
}
