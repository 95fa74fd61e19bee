import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, Pressable, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { TopLayer } from '@/platform/TopLayer';
import { useNoticeStore, type Notice } from '@/stores/notice-store';

const useToast = createToastHook(View, View);

/** Long enough to read at a slow pace. */
function readingTime({ message }: Notice): number {
    return Math.min(10_000, 3000 + message.length * 50);
}

function ToastBody({ notice, onDismiss }: { notice: Notice; onDismiss(): void }) {
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    // It clears the header's buttons. The library itself keeps clear of the status bar on iOS only.
    const marginTop = 64 + (Platform.OS === 'ios' ? 0 : insets.top);
    return (
        <Pressable
            role="alert"
            onPress={onDismiss}
            className="min-h-touch flex-row items-center gap-2.5 rounded-card bg-fg px-4 py-3"
            style={{ marginTop, maxWidth: Math.min(480, width - 28) }}
        >
            <Icon name={notice.tone === 'error' ? 'alert-circle' : 'information-circle'} color="background" />
            <Text className="shrink text-label text-background">{notice.message}</Text>
        </Pressable>
    );
}

function ShowNotice({ notice }: { notice: Notice }) {
    const { show, close } = useToast();
    useEffect(() => {
        const shown = show({
            placement: 'top',
            duration: readingTime(notice),
            render: ({ id }) => <ToastBody notice={notice} onDismiss={() => close(id)} />,
        });
        return () => close(shown);
    }, [notice, show, close]);
    return null;
}

export default function NoticeToasts({ isCopy }: { isCopy: boolean }) {
    const notice = useNoticeStore((state) => state.notice);
    const [earlier] = useState(isCopy ? notice : null);

    useEffect(() => {
        if (notice && !isCopy) {
            AccessibilityInfo.announceForAccessibility(notice.message);
        }
    }, [notice, isCopy]);

    return (
        <TopLayer>
            <OverlayProvider>
                <ToastProvider>{notice && notice !== earlier && <ShowNotice notice={notice} />}</ToastProvider>
            </OverlayProvider>
        </TopLayer>
    );
}
