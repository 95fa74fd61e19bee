import { Pressable } from 'react-native';

import { Icon } from './Icon';

/** What a list leaves under its last row, so that the button never covers it. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type Props = { label: string; onPress(): void; bottomInset?: number };

export function FloatingButton({ label, onPress, bottomInset = 0 }: Props) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="absolute right-[16px] size-16 items-center justify-center rounded-full bg-accent-fill active:bg-accent-pressed"
            style={{ bottom: 16 + bottomInset, boxShadow: '0 3px 6px rgba(0, 0, 0, 0.3)' }}
        >
            <Icon name="add" size={30} color="on-accent" />
        </Pressable>
    );
}
