import { Button } from '@/components/ui/Button';
import { readClipboard } from '@/platform/clipboard';
import { showFailure, showNotice } from '@/stores/notice-store';

export function PasteButton({ onPaste }: { onPaste(text: string): void }) {
    function paste() {
        readClipboard().then(
            (text) => (text ? onPaste(text) : showNotice('There is no text on the clipboard.')),
            () => showFailure('The clipboard could not be read. Paste into the field instead.'),
        );
    }
    return <Button label="Paste" variant="plain" onPress={paste} />;
}
