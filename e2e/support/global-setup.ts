import { launchApp } from './launched-app';

export default async function globalSetup() {
    const app = await launchApp();
    process.env.E2E_APP_ORIGIN = app.origin;
    process.env.E2E_SAMPLE_ORIGIN = app.sampleOrigin;
    return app.stop;
}
