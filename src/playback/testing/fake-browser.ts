import { vi } from 'vitest';

const ACTIONS = { next: 'nexttrack', previous: 'previoustrack', forward: 'seekforward', back: 'seekbackward' };

function stubSpeech(engine) {
    vi.stubGlobal('SpeechSynthesisUtterance', function (text) {
        this.text = text;
    });
    vi.stubGlobal('speechSynthesis', {
        getVoices: () =>
            engine.voices.map(({ id, language, isLocal, isEnhanced }) => {
                return { voiceURI: id, name: id, lang: language, localService: isLocal, default: isEnhanced };
            }),
        addEventListener: (_name, listener) => listener(),
        speak(utterance) {
            engine.speak(utterance.text, utterance.voice.voiceURI, utterance.rate, {
                onStart: () => utterance.onstart(),
                // Chromium on Linux reports no words, and reports a cancel as an error.
                onWord: () => {},
                onDone: () => utterance.onend(),
                onError: () => utterance.onerror(),
                onCancel: () => utterance.onerror(),
            });
        },
        cancel: engine.stop,
    });
}

function stubMediaSession() {
    const session = { handlers: {}, metadata: null, track: null, showCount: 0 };
    session.setActionHandler = (action, handler) => (session.handlers[action] = handler);
    session.setPositionState = ({ duration, position, playbackRate }) => {
        session.showCount++;
        if (position > duration || !(playbackRate > 0)) {
            throw new TypeError('The position state is not valid.');
        }
    };
    vi.stubGlobal('navigator', { mediaSession: session });
    vi.stubGlobal('MediaMetadata', function (fields) {
        Object.assign(this, fields);
    });
    vi.stubGlobal('Audio', function (src) {
        Object.assign(this, { src, pause() {}, load() {}, removeAttribute: () => (session.track = null) });
        this.play = async () => (session.track = this);
    });
    return session;
}

/** The web adapters, over stand-ins for Web Audio, speechSynthesis and Media Session. */
export async function fakeBrowser(simulation, ear, engine) {
    const session = stubMediaSession();
    let context = null;
    let nodes = [];

    function createNode(extra) {
        const node = { ...extra, startsAt: Infinity, stopsAt: Infinity, connect() {}, disconnect() {} };
        node.stop = (when = 0) => (node.stopsAt = when);
        node.start = (when = 0) => {
            node.startsAt = Math.max(when, context.currentTime);
            node.stopsAt = node.buffer ? node.startsAt + node.buffer.length / context.sampleRate : Infinity;
            nodes.push(node);
        };
        return node;
    }

    function setState(state) {
        context.state = state;
        context.onstatechange();
    }

    stubSpeech(engine);
    vi.stubGlobal('AudioContext', function ({ sampleRate }) {
        context = Object.assign(this, {
            sampleRate,
            state: 'suspended',
            currentTime: 0,
            resume: async () => setState('running'),
            suspend: async () => context.state === 'interrupted' || setState('suspended'),
            // No output latency: a stamp this old is capped at `currentTime`.
            getOutputTimestamp: () => ({ contextTime: context.currentTime, performanceTime: -Infinity }),
            createConstantSource: () => createNode({ offset: {} }),
            createBufferSource: () => createNode({}),
            createBuffer(_channels, length) {
                const samples = new Float32Array(length);
                return { length, getChannelData: () => samples };
            },
        });
    });

    simulation.add((ms, send) => {
        if (context?.state !== 'running') {
            return;
        }
        const { currentTime: from, sampleRate } = context;
        const to = (context.currentTime += ms / 1000);
        for (const { buffer, startsAt, stopsAt } of nodes.filter((node) => node.buffer && node.startsAt < to)) {
            const [first, last] = [Math.max(from, startsAt), Math.min(to, stopsAt)];
            const frames = [first, last].map((time) => (time - startsAt) * sampleRate);
            ear.hearSamples(
                buffer.getChannelData(0),
                ...frames,
                simulation.now() - (to - first) * 1000,
                1000 / sampleRate,
            );
        }
        nodes.forEach((node) => node.stopsAt <= to + 1e-9 && send(() => node.onended?.()));
        nodes = nodes.filter((node) => node.stopsAt > to + 1e-9);
    });

    // A browser offers the controls only for a media element that has played.
    const isShown = () => session.track !== null && session.metadata !== null;
    const press = (button) => isShown() && session.handlers[ACTIONS[button] ?? button]({});

    return {
        audio: (await import('@/platform/audio-output.web')).createAudioOutput(),
        lockScreen: (await import('@/platform/lock-screen.web')).createLockScreen(),
        speech: (await import('@/platform/speech.web')).createSystemSpeech(),
        press,
        shown() {
            const { metadata, playbackState } = session;
            return isShown()
                ? { title: metadata.title, story: metadata.artist, isPlaying: playbackState === 'playing' }
                : null;
        },
        showCount: () => session.showCount,
        isAwake: () => context?.state === 'running',
        nodeCount: () => nodes.length,
        startCall: () => context && setState('interrupted'),
        endCall: () => context?.state === 'interrupted' && setState('suspended'),
        unplug: () => press('pause'),
    };
}
