// In a task of its own, so that SQLite's worker is started first and opens the library while the screens are made.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make it a second download.
setTimeout(() => require('expo-router/entry'));
