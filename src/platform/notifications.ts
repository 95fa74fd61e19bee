export type Notifications = {
    requestPermission(): Promise<boolean>;
    /** Does nothing without permission. A later notice with the same `id` replaces the earlier one. */
    show(notice: { id: string; title: string; body: string }): Promise<void>;
};

const CHANNEL_ID = 'new-chapters';

const WHILE_APP_IS_OPEN = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
};

async function loadWithChannel() {
    const system = await import('expo-notifications');
    // Most checks run as the app is opened, and without a handler their notices would be dropped.
    system.setNotificationHandler({ handleNotification: async () => WHILE_APP_IS_OPEN });
    // Android asks for permission only once a channel exists. Elsewhere the call does nothing.
    await system.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'New chapters',
        importance: system.AndroidImportance.DEFAULT,
    });
    return system;
}

export const notifications: Notifications = {
    async requestPermission() {
        return (await (await loadWithChannel()).requestPermissionsAsync()).granted;
    },
    async show({ id, title, body }) {
        const system = await loadWithChannel();
        if ((await system.getPermissionsAsync()).granted) {
            await system.scheduleNotificationAsync({
                identifier: id,
                content: { title, body },
                trigger: { channelId: CHANNEL_ID },
            });
        }
    },
};
