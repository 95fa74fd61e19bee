import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** On a phone the page opens over the app. In a browser it opens in a new tab, where the in-app one would be a pop-up. */
export async function openLink(url: string): Promise<void> {
    if (!/^https?:\/\//i.test(url)) {
        throw new Error('Only web addresses can be opened.');
    }
    if (Platform.OS === 'web') {
        window.open(url, '_blank', 'noopener,noreferrer');
        return;
    }
    // Android refuses an in-app page where no installed browser offers one.
    await openBrowserAsync(url).catch(() => openURL(url));
}
