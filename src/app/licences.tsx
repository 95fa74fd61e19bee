import { CreditSection } from '@/components/licences/CreditSection';
import { DATA_CREDITS } from '@/components/licences/data-credits';
import { FormScreen } from '@/components/ui/FormScreen';
import libraries from '@/generated/licences.json';

export default function LicencesScreen() {
    return (
        <FormScreen title="Licences">
            <CreditSection title="Voices and data" credits={DATA_CREDITS} />
            <CreditSection title="Libraries and fonts" credits={libraries} />
        </FormScreen>
    );
}
