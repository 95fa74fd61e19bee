import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';

type Props = {
    id: string;
    /** Every row's id, top to bottom. A drag changes it as it goes, and the other rows make way. */
    order: SharedValue<string[]>;
    height: number;
    onDrop(position: number): void;
    children: ReactNode;
};

export function DraggableRow({ id, order, height, onDrop, children }: Props) {
    const startTop = useSharedValue(0);
    const draggedTop = useSharedValue<number | null>(null);

    const drag = Gesture.Pan()
        .minDistance(2)
        .onStart(() => {
            'worklet';
            startTop.set(order.get().indexOf(id) * height);
        })
        .onUpdate(({ translationY }) => {
            'worklet';
            const others = order.get().filter((other) => other !== id);
            const top = Math.min(others.length * height, Math.max(0, startTop.get() + translationY));
            const position = Math.round(top / height);
            draggedTop.set(top);
            if (order.get()[position] !== id) {
                order.set([...others.slice(0, position), id, ...others.slice(position)]);
            }
        })
        .onEnd(() => {
            'worklet';
            draggedTop.set(null);
            scheduleOnRN(onDrop, order.get().indexOf(id));
        });

    const placement = useAnimatedStyle(() => {
        const top = draggedTop.get();
        const place = order.get().indexOf(id);
        // A new row is drawn once before `order` has it, and belongs at the end.
        const restingTop = (place < 0 ? order.get().length : place) * height;
        return {
            zIndex: top === null ? 0 : 1,
            transform: [
                { translateY: top ?? withTiming(restingTop, { duration: 160 }) },
                { scale: top === null ? 1 : 1.02 },
            ],
        };
    });

    return (
        <Animated.View style={[{ position: 'absolute', top: 0, left: 0, right: 0, height }, placement]}>
            <View className="mb-2 flex-1 flex-row overflow-hidden rounded-card bg-card">
                {children}
                <GestureDetector gesture={drag}>
                    <View collapsable={false} testID="drag-handle" className="w-16 items-center justify-center">
                        <Icon name="reorder-three" size={26} color="faded" />
                    </View>
                </GestureDetector>
            </View>
        </Animated.View>
    );
}
