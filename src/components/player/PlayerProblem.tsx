import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { player } from '@/runtime/player';

export function PlayerProblem({ message }: { message: string }) {
    return (
        <View className="px-4 py-2">
            <Banner tone="error" title="Reading stopped" message={message}>
                <Button variant="secondary" label="Try again" onPress={() => player.play()} />
            </Banner>
        </View>
    );
}
