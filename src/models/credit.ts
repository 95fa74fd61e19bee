/** Someone else's work that the app is made with. */
export type Credit = { name: string; licence: string; text: string };
