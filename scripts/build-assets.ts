import { listLicences } from './list-licences';
import { buildVoices } from './voices/build-voices';

/** Makes what the app's bundles need and git does not hold. It is instant when all is up to date. */
export async function buildAssets(): Promise<void> {
    listLicences();
    await buildVoices();
}
