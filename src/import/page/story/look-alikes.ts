const LOOK_ALIKES: Record<string, string> = {
    a: 'аᴀα',
    c: 'сϲᴄƈ',
    d: 'ᴅđ',
    e: 'еᴇєεё3',
    h: 'ʜһ',
    i: 'ıɪі',
    l: 'ʟӏℓɭ1',
    m: 'мᴍɱ๓',
    n: 'ɴηпɳ',
    o: 'οоᴏσѳø૦ʘ0',
    p: 'рᴘ',
    r: 'ʀɾ',
    t: 'тᴛ',
    u: 'ᴜ',
    v: 'νѵᴠ',
};
const PLAIN_LETTER = new Map(
    Object.entries(LOOK_ALIKES).flatMap(([plain, alikes]) => [...alikes].map((alike) => [alike, plain] as const)),
);
const GREEK_CAPITAL_NU = /\u039d/g;

/** Lower-case text with its look-alike letters put right, and without the signs that cut its words up. */
export function undisguised(text: string): string {
    const bare = text
        .normalize('NFKD')
        .replace(GREEK_CAPITAL_NU, 'n')
        .toLowerCase()
        .replace(/[/_()[\]\u0300-\u036f]/g, '');
    return [...bare].map((letter) => PLAIN_LETTER.get(letter) ?? letter).join('');
}
