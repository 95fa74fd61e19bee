/** Simulated time. Devices move in blocks, and everything that promises can do is done between two blocks. */
export function createSimulation(blockMs) {
    const devices = [];
    let alarms = [];
    let time = 1_000_000;

    const settle = () => new Promise((resolve) => setImmediate(resolve));

    async function step() {
        time += blockMs;
        const due = alarms.filter(({ at }) => at <= time);
        alarms = due.length > 0 ? alarms.filter(({ at }) => at > time) : alarms;
        const events = [];
        devices.forEach((device) => device(blockMs, (event) => events.push(event)));
        [...events, ...due.map(({ ring }) => ring)].forEach((event) => event());
        await settle();
    }

    return {
        blockMs,
        now: () => time,
        settle,
        /** `device(ms, send)` plays the block that has just passed. What it sends reaches JavaScript afterwards. */
        add: (device) => devices.push(device),
        /** Work on a native thread, which goes on while JavaScript timers are frozen. */
        takes: (ms) => (ms > 0 ? new Promise((ring) => alarms.push({ at: time + ms, ring })) : Promise.resolve()),
        async run(seconds) {
            await settle();
            for (const end = time + seconds * 1000; time < end;) {
                await step();
            }
        },
        async until(isTrue, limitSeconds = 600) {
            await settle();
            for (const end = time + limitSeconds * 1000; !isTrue(); await step()) {
                if (time > end) {
                    throw new Error(`Still not true after ${limitSeconds} simulated seconds: ${isTrue}`);
                }
            }
        },
    };
}
