/** What links to neighbouring pages are called, in the languages that web fiction is mostly published in. */
const NEXT =
    'next|forward|suivante?|siguiente|próximo|proximo|seguinte|successivo|prossimo|nächste[sr]?|weiter|volgende|następn[ya]|следующая|след|далее|дальше|впер[её]д|наступн[аи]й?|sau|tiếp(?: theo)?|selanjutnya|berikutnya|sonraki|التالي';
const PREVIOUS =
    'previous|prev|précédente?|precedente?|anterior|vorherige[sr]?|zurück|vorige|poprzedni[a]?|предыдущая|пред|назад|попередн(?:я|ій)|trước|sebelumnya|önceki|السابق';
const UNIT =
    'chapter|chap|ch|episode|ep|part|page|post|entry|threadmark|chapitre|épisode|cap[ií]tulo|capitolo|kapitel|hoofdstuk|rozdział|глава|часть|розділ|chương|bab|bölüm|الفصل|página|seite|страница|trang';
const CONTENTS =
    '(?:table of |back to )?contents?|toc|(?:chapter |main |novel )?index|(?:all |list of )?chapters|chapter list|master ?(?:post|list)|threadmarks|catalog(?:ue)?|(?:(?:back|return) to (?:the )?)?(?:fiction|novel|project|story|series) (?:page|info|index)|sommaire|table des matières|[ií]ndice|inhalt(?:sverzeichnis)?|оглавление|содержание|mục lục|daftar (?:isi|bab)|(?:返回|回|章[节節]|查看|全部|完整)*(?:目[录錄]|列表|[书書][页頁])|目次|목록|목차';
const FIRST = `(?:read )?(?:the )?first (?:${UNIT})|read first|start reading|read now|(?:begin|start) (?:here|reading|the story)|(?:read|start) (?:from|at) the beginning|premier chapitre|primer cap[ií]tulo|начать чтение|đọc từ đầu|[开開]始[阅閱][读讀]|立即[阅閱][读讀]|1話目から読む`;

const UNSPACED_NEXT = '下一?[章页頁节節篇话話]|次(?:の?(?:話|章|ページ|エピソード))?へ?|다음 ?[화편]?';
const UNSPACED_PREVIOUS = '上一?[章页頁节節篇话話]|前(?:の?(?:話|章|ページ|エピソード))?へ?|이전 ?[화편]?';

function direction(words: string, unspaced: string): string {
    return `(?:(?:go to|read|to) )?(?:the )?(?:(?:${UNIT}) )?(?:${words})(?: (?:${UNIT}))?|${unspaced}`;
}

const NEXT_PHRASE = `${direction(NEXT, UNSPACED_NEXT)}|newer (?:post|entry)|(?:continued? (?:in|to|with)|on to) (?:chapter|part)`;
const PREVIOUS_PHRASE = `${direction(PREVIOUS, UNSPACED_PREVIOUS)}|older (?:post|entry)`;
const exactly = (phrase: string) => new RegExp(`^(?:${phrase})$`);

export const LINK_WORDS = {
    next: exactly(NEXT_PHRASE),
    previous: exactly(PREVIOUS_PHRASE),
    /** A direction that goes on to name its chapter: "Next: The Toll". */
    nextTitled: new RegExp(`^(?:${NEXT_PHRASE}) `),
    previousTitled: new RegExp(`^(?:${PREVIOUS_PHRASE}) `),
    contents: exactly(CONTENTS),
    first: exactly(FIRST),
    last: exactly(`read (?:last|latest)|continue reading|(?:last|latest|newest) (?:${UNIT})`),
    chapterUnit: /chap|episode|épisode|threadmark|cap[ií]t|kapitel|глава|chương|bab|章|話|화/,
    pageUnit: /page|página|seite|страница|trang|[页頁]|ページ/,
    /** Neighbours that are not chapters. */
    otherUnit: /\b(?:work|story|novel|book|thread|comments?|reviews?|image|slide|series|week|month)\b/,
};

const NAVIGATION = new RegExp(
    `${NEXT_PHRASE}|${PREVIOUS_PHRASE}|${CONTENTS}|(?:first|last|latest) (?:${UNIT})|home|glossary|加入[书書][签籤架]|推荐本书|快捷[键鍵]`,
    'g',
);

/** A label as lower-case words, without its arrows and brackets. */
export function linkWords(label: string): string {
    return label
        .toLowerCase()
        .replace(/[^0-9a-z\u00c0-\u1fff\u3041-\ud7af]+/g, ' ')
        .replace(/(?<=[a-z])(?=\d)/g, ' ')
        .trim();
}

/** Whether a line says nothing but "Previous | Contents | Next" or the like. */
export function isNavigationText(text: string): boolean {
    const words = text.length < 120 ? linkWords(text) : '';
    return words !== '' && words.replace(NAVIGATION, '').trim() === '';
}
