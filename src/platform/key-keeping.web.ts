export const WHERE_KEYS_LIVE = 'In a browser, keys are kept only until this page is closed or reloaded.';
