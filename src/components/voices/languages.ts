/** Each by its own name, so that a speaker can find it. A phone's JavaScript engine has no `Intl.DisplayNames`. */
export const LANGUAGE_NAMES: Record<string, string> = {
    en: 'English',
    id: 'Bahasa Indonesia',
    cs: 'Čeština',
    de: 'Deutsch',
    es: 'Español',
    fr: 'Français',
    it: 'Italiano',
    hu: 'Magyar',
    nl: 'Nederlands',
    pl: 'Polski',
    pt: 'Português',
    ro: 'Română',
    sv: 'Svenska',
    tl: 'Tagalog',
    vi: 'Tiếng Việt',
    tr: 'Türkçe',
    ru: 'Русский',
    uk: 'Українська',
    ar: 'العربية',
    hi: 'हिन्दी',
    th: 'ไทย',
    ko: '한국어',
    zh: '中文',
    ja: '日本語',
};

export function languageName(code: string): string {
    return LANGUAGE_NAMES[code] ?? `Other (${code})`;
}
