// The URL class that Expo installs. It needs the engine's globals while it loads.
import './engine-globals';

import { URL, URLSearchParams } from 'whatwg-url-minimum';

Object.assign(globalThis, { URL, URLSearchParams });
