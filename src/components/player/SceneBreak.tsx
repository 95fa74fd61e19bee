import { View } from 'react-native';

export function SceneBreak() {
    return (
        <View accessible role="separator" aria-label="Scene break" className="flex-row justify-center gap-4 py-7">
            {[0, 1, 2].map((dot) => (
                <View key={dot} className="size-[5px] rounded-full bg-faded" />
            ))}
        </View>
    );
}
