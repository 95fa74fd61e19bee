import type { Notifications } from './notifications';

const isSupported = typeof Notification !== 'undefined';

export const notifications: Notifications = {
    requestPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
    async show({ id, title, body }) {
        if (isSupported && Notification.permission === 'granted') {
            new Notification(title, { body, tag: id });
        }
    },
};
