import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Each variant has its own id, so that all three can be on one phone.
const VARIANTS: Record<string, { label: string; idSuffix: string }> = {
    development: { label: ' (Dev)', idSuffix: '.dev' },
    preview: { label: ' (Preview)', idSuffix: '.preview' },
    production: { label: '', idSuffix: '' },
};

const variant = VARIANTS[process.env.APP_VARIANT ?? 'production'];
if (!variant) {
    throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}.`);
}

const applicationId = `org.webnovelaudioreader.app${variant.idSuffix}`;
const BRAND_BLUE = '#1572cc';

const config: ExpoConfig = {
    name: `Novel Reader${variant.label}`,
    slug: 'web-novel-audio-reader',
    version,
    // The iOS share extension opens the app by its scheme, so two variants must not have the same one.
    scheme: `webnovelaudioreader${variant.idSuffix}`,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: applicationId,
        supportsTablet: true,
        infoPlist: {
            ITSAppUsesNonExemptEncryption: false,
            // Some fiction sites are still plain http. The backend and the providers are held to https in code.
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        },
    },
    android: {
        package: applicationId,
        adaptiveIcon: {
            backgroundColor: BRAND_BLUE,
            foregroundImage: './assets/glyph.png',
            monochromeImage: './assets/glyph.png',
        },
        blockedPermissions: [
            'android.permission.RECORD_AUDIO',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    web: { name: 'Web Novel Audio Reader', output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        'expo-router',
        'expo-sqlite',
        'expo-background-task',
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
        ['expo-splash-screen', { image: './assets/glyph.png', imageWidth: 260, backgroundColor: BRAND_BLUE }],
        ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
        // Nothing here decodes AAC, and leaving FFmpeg out avoids its licence.
        ['react-native-audio-api', { disableFFmpeg: true }],
        [
            'expo-sharing',
            {
                ios: { enabled: true, activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 } },
                android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
            },
        ],
    ],
    experiments: { reactCompiler: true },
};

export default config;
