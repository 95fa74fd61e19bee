import libraries from '@/generated/licences.json';

import { CreditSection } from './CreditSection';

export default function LibraryCredits() {
    return <CreditSection title="Libraries and fonts" credits={libraries} />;
}
