import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

type Props = { title: string; message: string; onRetry(): void };

/** Fills the window, for when no other screen can be shown. It needs none of the root layout's providers. */
export function FailureScreen({ title, message, onRetry }: Props) {
    return (
        <ScrollView className="flex-1 bg-background" contentContainerClassName="grow justify-center pb-24">
            <EmptyState icon="alert-circle-outline" title={title} message={message}>
                <Button label="Try again" onPress={onRetry} />
            </EmptyState>
        </ScrollView>
    );
}
