import { Pressable, Text, View } from 'react-native';

type Props<Value> = {
    /** Names the group for a screen reader. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value | null;
    onChange(value: Value): void;
};

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
            {options.map((option) => {
                const isChosen = option.value === value;
                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        className={`min-h-touch flex-1 items-center justify-center rounded-lg border px-1 ${isChosen ? 'border-accent bg-accent-fill active:bg-accent-pressed' : 'border-border bg-input active:bg-pressed'}`}
                    >
                        <Text
                            className={`text-center text-detail font-semibold ${isChosen ? 'text-on-accent' : 'text-secondary'}`}
                        >
                            {option.label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
