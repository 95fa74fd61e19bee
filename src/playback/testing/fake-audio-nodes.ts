// Source nodes as react-native-audio-api 0.13 implements them, quirks included.
const BLOCK_FRAMES = 128;
const TAIL_SECONDS = 0.03;

export function createBuffer(_channels, length, sampleRate) {
    if (length <= 0) {
        throw new Error('The number of frames provided is less than or equal to the minimum bound (0)');
    }
    const buffer = {
        length,
        sampleRate,
        samples: null,
        // It copies from the start of the backing buffer, whatever the view's offset.
        copyToChannel: (source) => (buffer.samples = new Float32Array(source.buffer, 0, length)),
    };
    return buffer;
}

function createNode(play) {
    let sinceReportMs = 0;
    const node = {
        state: 'unscheduled',
        isConnected: false,
        playbackRate: { value: 1 },
        onPositionChangedInterval: 100,
        onPositionChanged: null,
        connect: () => (node.isConnected = true),
        disconnect: () => (node.isConnected = false),
        stop: () => (node.state = 'stopping'),
        process(ms, send) {
            // An empty or disconnected node is not processed: it sends nothing, and never acts on a stop.
            if (!node.isConnected || node.isEmpty()) {
                return;
            }
            node.state = node.state === 'stopping' ? 'finished' : node.state;
            const value = node.state === 'playing' ? play(ms, send) : null;
            sinceReportMs += ms;
            if (value !== null && sinceReportMs >= node.onPositionChangedInterval && !node.isEmpty()) {
                sinceReportMs = 0;
                send(() => node.onPositionChanged?.({ value }));
            }
        },
    };
    return node;
}

export function createLoopNode() {
    let playedSeconds = 0;
    const node = createNode((ms) => (playedSeconds += ms / 1000) % 1);
    node.isEmpty = () => !node.buffer || (!node.loop && playedSeconds > node.buffer.length / node.buffer.sampleRate);
    node.start = () => (node.state = 'playing');
    return node;
}

export function createQueueNode({ pitchCorrection }, sampleRate, simulation, ear) {
    let buffers = [];
    let nextId = 0;
    let readIndex = 0;
    let playedFrames = 0;
    let backlogFrames = 0;
    let hasTail = false;

    function endBuffer(send) {
        const { id, length } = buffers.shift();
        playedFrames += length;
        readIndex = 0;
        if (buffers.length === 0 && hasTail) {
            hasTail = false;
            buffers.push({ id, length: Math.floor(TAIL_SECONDS * sampleRate), samples: null });
            return;
        }
        const event = { bufferId: id, isLastBufferInQueue: buffers.length === 0 };
        send(() => node.onBufferEnded?.(event));
    }

    const node = createNode((ms, send) => {
        const rate = node.playbackRate.value;
        const msPerFrame = 1000 / sampleRate / rate;
        backlogFrames += (Math.ceil(rate * BLOCK_FRAMES) / BLOCK_FRAMES - rate) * (ms / 1000) * sampleRate;
        while (ms > 1e-6 && buffers[0]) {
            const { samples, length } = buffers[0];
            const to = Math.min(length, readIndex + ms / msPerFrame);
            if (samples) {
                ear.hearSamples(samples, readIndex, to, simulation.now() - ms, msPerFrame);
            }
            ms -= (to - readIndex) * msPerFrame;
            readIndex = to;
            if (to === length) {
                endBuffer(send);
            }
        }
        return (playedFrames + readIndex + backlogFrames) / sampleRate;
    });

    return Object.assign(node, {
        isEmpty: () => buffers.length === 0,
        start(_when = 0, offset = -1) {
            if (offset < 0) {
                throw new RangeError(`offset must be a finite non-negative number: ${offset}`);
            }
            node.state = 'playing';
            readIndex = 0;
        },
        enqueueBuffer(buffer) {
            if (buffer.sampleRate !== sampleRate || !pitchCorrection) {
                throw new Error('This would be heard at the wrong pitch.');
            }
            hasTail = true;
            buffers.push({ ...buffer, id: String(nextId) });
            return String(nextId++);
        },
        clearBuffers() {
            buffers = [];
            readIndex = 0;
        },
    });
}
