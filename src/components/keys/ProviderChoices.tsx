import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

import type { ProviderList } from './use-provider-list';

type Props = {
    title?: string;
    list: ProviderList<{ id: string; name: string; description?: string }[]>;
    chosenId: string | null;
    onChoose(id: string): void;
};

/** A picker of what a provider lists: its models, or its voices. */
export function ProviderChoices({ title, list: { data, error, retry }, chosenId, onChoose }: Props) {
    if (error) {
        const action = { label: 'Try again', onPress: retry };
        return <Banner tone="error" title="The list could not be loaded" message={error} action={action} />;
    }
    return (
        <Section title={title}>
            {data?.map(({ id, name, description }) => (
                <ChoiceRow
                    key={id}
                    role="radio"
                    label={name}
                    detail={description}
                    checked={id === chosenId}
                    onPress={() => onChoose(id)}
                />
            )) ?? <Row label="Loading…" busy />}
        </Section>
    );
}
