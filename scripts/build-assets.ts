// Makes what the app needs and git does not hold. Each step is instant when its output is up to date.
import { errorMessage } from '@/utils/error-message';

import { listLicences } from './list-licences';
import { buildPronunciationTables } from './pronunciation/build-tables';
import { buildVoices } from './voices/build-voices';

buildPronunciationTables()
    .then(listLicences)
    .then(buildVoices)
    .catch((error: unknown) => {
        console.error(errorMessage(error));
        process.exit(1);
    });
