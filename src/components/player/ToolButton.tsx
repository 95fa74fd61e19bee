import { Pressable, Text } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

type Props = { icon: IconName; caption: string; label: string; isOn?: boolean; onPress(): void };

export function ToolButton({ icon, caption, label, isOn, onPress }: Props) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="min-h-touch flex-1 items-center justify-center gap-0.5 rounded-card py-1 active:bg-pressed"
        >
            <Icon name={icon} color={isOn ? 'accent' : 'secondary'} />
            <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className={`text-caption font-semibold ${isOn ? 'text-accent' : 'text-secondary'}`}
            >
                {caption}
            </Text>
        </Pressable>
    );
}
