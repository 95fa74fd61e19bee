import { Text, View } from 'react-native';

export function Badge({ label }: { label: string }) {
    return (
        <View className="rounded-sm bg-accent-fill px-1.5 py-0.5">
            <Text className="text-caption font-semibold text-on-accent">{label}</Text>
        </View>
    );
}
