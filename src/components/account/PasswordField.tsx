import { useState, type ComponentProps } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { isNew?: boolean };

export function PasswordField({ isNew, ...field }: Props) {
    const [isShown, setIsShown] = useState(false);
    return (
        <TextField
            label="Password"
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            returnKeyType="go"
            accessory={
                <IconButton
                    icon={isShown ? 'eye-off-outline' : 'eye-outline'}
                    label={isShown ? 'Hide password' : 'Show password'}
                    size={20}
                    onPress={() => setIsShown(!isShown)}
                />
            }
            {...field}
        />
    );
}
