// Stand-ins for the native modules that jest-expo does not cover. Most are their libraries' own.
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@/platform/reduced-motion', () => ({ useReducedMotion: () => true }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(700),
        measureFirstChildLayout: box(700),
        measureItemLayout: box(100),
    };
});

// It takes Node's Buffer for a sign that TextDecoder knows every encoding. A phone has neither.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('../../../node_modules/@exodus/bytes/fallback/platform.native.js');
globalThis.Buffer = Buffer;

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(() => []), clearSharedPayloads: jest.fn() }));
jest.mock('@/platform/sqlite', () => ({
    openLibraryFile: async () => jest.requireActual('../../../cli/node-sqlite').openNodeSqlite(),
}));
jest.mock('@/platform/background-task', () => ({ defineBackgroundTask: () => async () => {} }));

// The audio adapters have tests of their own, in src/playback.
jest.mock('@/platform/audio-output', () => ({
    createAudioOutput: () => ({ start: async () => {}, stop() {}, release() {}, listen() {} }),
}));
jest.mock('@/platform/lock-screen', () => ({ createLockScreen: () => ({ show() {}, hide() {}, listen() {} }) }));
jest.mock('@/platform/speech', () => ({
    createSystemSpeech: () => ({
        listVoices: async () => [{ identifier: 'ann', name: 'Ann', language: 'en-US', isOnDevice: true, quality: 0 }],
        speak: (_utterance, listener) => listener.onStart(),
        stop() {},
    }),
}));
jest.mock('@/platform/neural-runtime', () => ({ openModel: () => Promise.reject(new Error('No runtime.')) }));
jest.mock('expo/fetch', () => ({ fetch: () => Promise.reject(new Error('No network.')) }));
