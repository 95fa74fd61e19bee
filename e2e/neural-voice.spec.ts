import { PitchDetector } from 'pitchy';

import { median } from '../bench/timing';
import { expect, test } from './support/fixtures';
import { takeUtterances, watchPlayback } from './support/playback-probe';
import { audibleSeconds, RECORDING_RATE } from './support/recording';
import { button, importLink, openPlayer } from './support/steps';

function medianPitch(samples: Float32Array): number {
    const size = 1024;
    const detector = PitchDetector.forFloat32Array(size);
    const pitches = Array.from({ length: Math.floor(samples.length / size) }, (_, index) =>
        detector.findPitch(samples.subarray(index * size, (index + 1) * size), RECORDING_RATE),
    );
    return median(pitches.filter(([hertz, clarity]) => clarity > 0.9 && hertz > 60).map(([hertz]) => hertz));
}

test('the sample story plays from a link in the neural voice, with the highlight moving', async ({
    page,
    sampleSite,
    sound,
}) => {
    await watchPlayback(page);
    const recorder = await sound.record();
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await openPlayer(page);
    const spoken = page.getByTestId('spoken-sentence');

    await expect(spoken).toContainText('The last ferry of the year', { timeout: 60_000 });
    await expect(page.getByTestId('spoken-word')).toBeVisible();
    await expect(spoken).toContainText('Aelwyn sat between the sacks', { timeout: 60_000 });
    await button(page, 'Pause').click();
    const recording = await recorder.stop();

    expect(await takeUtterances(page), 'no system voice took over').toEqual([]);
    expect(audibleSeconds(recording)).toBeGreaterThan(6);
    expect(recording.samples.every((sample) => Math.abs(sample) < 0.99)).toBe(true);
    // The default voice is a woman's. A wrong sample rate, or the system's voice, would be far from this.
    expect(medianPitch(recording.samples)).toBeGreaterThan(140);
    expect(medianPitch(recording.samples)).toBeLessThan(220);
});

test('a system voice reads, with a notice, when the model file is cut off', async ({ page, sampleSite }) => {
    await watchPlayback(page);
    await page.context().route('**/kristin-flow.onnx', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ body: (await response.body()).subarray(0, 100_000) });
    });
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);

    await expect(page.getByText(/The neural voice could not be loaded/)).toBeVisible({ timeout: 60_000 });
    await expect.poll(async () => (await takeUtterances(page)).length, { timeout: 30_000 }).toBeGreaterThan(0);
});
