import { vi } from 'vitest';

import { createBuffer, createLoopNode, createQueueNode } from './fake-audio-nodes';

const IOS_CONTROLS = ['play', 'pause', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'];
const BUTTONS = { next: 'nextTrack', previous: 'previousTrack', forward: 'skipForward', back: 'skipBackward' };

function fakeExpoSpeech(os, engine) {
    const maxSpeechInputLength = os === 'android' ? 4000 : Number.MAX_VALUE;
    const voices = () => engine.voices.filter(({ isLocal }) => isLocal || os === 'android');
    return {
        maxSpeechInputLength,
        VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
        getAvailableVoicesAsync: async () =>
            voices().map(({ id, language, isLocal, isEnhanced }) => ({
                ...{ identifier: id, name: id, language, quality: isEnhanced ? 'Enhanced' : 'Default' },
                ...(os === 'android' && { needsNetwork: !isLocal }),
            })),
        speak(text, { voice, rate, onStart, onBoundary, onDone, onError, onStopped }) {
            // The library drops the native promise, so these failures reach no callback.
            if (text.length > maxSpeechInputLength || !voices().some(({ id }) => id === voice)) {
                return;
            }
            const pace = os === 'ios' && rate > 1 ? 1 + 5 * (rate - 1) : rate;
            const onWord = (charIndex) => onBoundary({ charIndex });
            engine.speak(text, voice, pace, { onStart, onWord, onDone, onError, onCancel: onStopped });
        },
        stop: async () => engine.stop(),
    };
}

/** The phone adapters, over stand-ins for react-native-audio-api and expo-speech as patched. */
export async function fakePhone(os, simulation, ear, engine) {
    const listeners = {};
    const listen = (name, listener) => (listeners[name] = listener);
    let nodes = [];
    let controls = new Set(os === 'ios' ? IOS_CONTROLS : []);
    let notification = null;
    let state = 'suspended';
    let isEngineOn = false;
    let hasFocus = false;
    let session = null;
    let showCount = 0;

    simulation.add((ms, send) => {
        nodes.forEach((node) => isEngineOn && node.process(ms, send));
        nodes = nodes.filter((node) => node.state !== 'finished');
    });

    class AudioContext {
        constructor({ sampleRate }) {
            this.createBuffer = createBuffer;
            this.createBufferSource = () => nodes[nodes.push(createLoopNode()) - 1];
            this.createBufferQueueSource = (options) => {
                return nodes[nodes.push(createQueueNode(options, sampleRate, simulation, ear)) - 1];
            };
        }
        async resume() {
            // It goes by its own state, which an interruption does not change.
            isEngineOn ||= state !== 'running' && session?.iosCategory === 'playback';
            state = 'running';
        }
        async suspend() {
            state = 'suspended';
            isEngineOn = false;
        }
    }

    vi.resetModules();
    vi.doMock('react-native', () => ({ Platform: { OS: os } }));
    vi.doMock('expo-speech', () => fakeExpoSpeech(os, engine));
    vi.doMock('react-native-audio-api', () => ({
        AudioContext,
        AudioManager: {
            setAudioSessionOptions: (options) => void (session = options),
            setAudioSessionActivity: async () => {},
            observeAudioInterruptions: (isOn) => (hasFocus = isOn),
            addSystemEventListener: listen,
        },
        PlaybackNotificationManager: {
            async show(info) {
                notification = info;
                showCount++;
            },
            async hide() {
                notification = null;
                controls = os === 'android' ? new Set() : controls;
            },
            enableControl: async (name, isOn) => (isOn ? controls.add(name) : controls.delete(name)),
            addEventListener: listen,
        },
    }));

    function press(button) {
        const control = BUTTONS[button] ?? button;
        const isHiddenBySkips = os === 'ios' && control.endsWith('Track') && controls.has('skipForward');
        if (notification && controls.has(control) && !isHiddenBySkips) {
            listeners[`playbackNotification${control[0].toUpperCase()}${control.slice(1)}`]({ value: 15 });
        }
    }

    return {
        audio: (await import('@/platform/audio-output')).createAudioOutput(),
        lockScreen: (await import('@/platform/lock-screen')).createLockScreen(),
        speech: (await import('@/platform/speech')).createSystemSpeech(),
        press,
        shown() {
            const isPlaying = os === 'ios' ? notification?.speed > 0 : notification?.state === 'playing';
            return notification && { title: notification.title, story: notification.artist, isPlaying };
        },
        showCount: () => showCount,
        isAwake: () => isEngineOn,
        nodeCount: () => nodes.length,
        startCall() {
            isEngineOn &&= os !== 'ios';
            return hasFocus && listeners.interruption({ type: 'began', shouldResume: false });
        },
        endCall: (shouldResume = true) => hasFocus && listeners.interruption({ type: 'ended', shouldResume }),
        unplug() {
            return os === 'ios' ? listeners.routeChange({ reason: 'OldDeviceUnavailable' }) : press('pause');
        },
    };
}
