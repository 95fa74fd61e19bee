import './platform/router-entry';

// The system may start the app for its background task alone, with no screen to import the task's definition.
import './runtime/auto-import';
import { watchBrowserBack } from './platform/browser-back';
import { openStorage } from './runtime/start';

void openStorage();
watchBrowserBack();
