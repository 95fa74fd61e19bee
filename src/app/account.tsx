import { SignedIn } from '@/components/account/SignedIn';
import { SignedOut } from '@/components/account/SignedOut';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSyncStore } from '@/runtime/sync';

export default function AccountScreen() {
    const status = useSyncStore();
    return (
        <FormScreen title="Account">
            {status.state === 'signedOut' ? <SignedOut {...status} /> : <SignedIn {...status} />}
        </FormScreen>
    );
}
