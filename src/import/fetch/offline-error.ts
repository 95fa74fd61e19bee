import { ImportError } from '../import-error';

export function offlineError(): ImportError {
    return new ImportError('offline', 'Connect to the internet and try again.');
}
