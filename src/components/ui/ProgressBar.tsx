import { View } from 'react-native';

type Props = {
    /** From 0 to 1. */
    value: number;
    /** Leave it out where the text beside the bar says the same: the bar is then decoration. */
    label?: string;
};

export function ProgressBar({ value, label }: Props) {
    const percent = Math.min(100, Math.max(0, value * 100)) || 0;
    const semantics = label
        ? ({
              accessible: true,
              role: 'progressbar',
              'aria-label': label,
              'aria-valuemin': 0,
              'aria-valuemax': 100,
              'aria-valuenow': Math.round(percent),
          } as const)
        : { 'aria-hidden': true };
    return (
        <View {...semantics} className="h-1 overflow-hidden rounded-full bg-track">
            <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
    );
}
