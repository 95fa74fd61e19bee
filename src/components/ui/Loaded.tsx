import type { ReactNode } from 'react';

import type { QueryState } from '@/stores/query-store';

import { Button } from './Button';
import { Delayed } from './Delayed';
import { EmptyState } from './EmptyState';

type Props<Data> = { query: QueryState<Data>; skeleton?: ReactNode; children(data: Data): ReactNode };

/** Shows a query's data, its skeleton until then, or why it could not be read. */
export function Loaded<Data>({ query, skeleton = null, children }: Props<Data>) {
    if (query.error !== null) {
        return (
            <EmptyState icon="alert-circle-outline" title="Your library could not be read" message={query.error}>
                <Button label="Try again" onPress={query.reload} />
            </EmptyState>
        );
    }
    return query.data === undefined ? <Delayed>{skeleton}</Delayed> : children(query.data);
}
