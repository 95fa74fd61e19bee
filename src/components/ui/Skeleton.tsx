import { View, type DimensionValue } from 'react-native';

import { Pulse } from './Pulse';

type Props = { width?: DimensionValue; height?: number };

export function Skeleton({ width = '100%', height = 13 }: Props) {
    return (
        <Pulse from={1} to={0.35} duration={750} style={{ width, height }}>
            <View className="flex-1 rounded-sm bg-track" />
        </Pulse>
    );
}
