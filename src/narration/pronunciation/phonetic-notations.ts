import { PHONEMES } from './phonemes';

const IPA = new Map(
    `aɪ=AY aʊ=AW eɪ=EY oʊ=OW əʊ=OW ɔɪ=OY tʃ=CH dʒ=JH ʧ=CH ʤ=JH ɜr=ER ɜɹ=ER ər=ER əɹ=ER ɪə=IH+R ɛə=EH+R eə=EH+R ɜ=ER ɝ=ER ɚ=ER
    ɑ=AA ɒ=AA a=AA æ=AE ʌ=AH ə=AH ɐ=AH ɔ=AO ɛ=EH e=EH ɪ=IH ɨ=IH i=IY y=UW o=OW ʊ=UH u=UW ð=DH θ=TH ʃ=SH ɕ=SH ʒ=ZH ŋ=NG ɲ=N+Y
    ɹ=R ɾ=R ʁ=R j=Y h=HH ɡ=G x=K c=K q=K ɫ=L ʍ=W`
        .split(/\s+/)
        .map((pair) => pair.replace('+', ' ').split('=') as [string, string]),
);
const IPA_SYMBOL = new RegExp(
    `${[...IPA.keys()].map((symbol) => (/[rɹ]$/.test(symbol) && symbol.length > 1 ? `${symbol}(?![aeiouɑæəɛɪ])` : symbol)).join('|')}|[a-zˈˌ']`,
    'g',
);
/** Not æ, ð or ə, which also turn up in names and respellings. */
const IPA_SIGNS = /^\s*\/.+\/\s*$|^[^-]*[ˈˌ][^-]*$|[ːɑɒɔɛɜɝɚɪʊʌθʃʒŋɹɡʧʤ]/;

function withMainStress(phonemes: string): string {
    return phonemes.includes('1') ? phonemes : phonemes.replace(/(?<!AH)[02]|[02](?!.*\d)/, '1');
}

function readIpa(typed: string): string {
    let stress = 0;
    const sounds = (typed.toLowerCase().normalize('NFD').match(IPA_SYMBOL) ?? []).flatMap((symbol) => {
        if ("ˈ'ˌ".includes(symbol)) {
            stress = symbol === 'ˌ' ? 2 : 1;
            return [];
        }
        const sound = (IPA.get(symbol) ?? symbol.toUpperCase()).replace(/^[AEIOU]\w/, `$&${stress}`);
        stress = /\d/.test(sound) ? 0 : stress;
        return [sound];
    });
    return sounds.join(' ');
}

function readArpabet(typed: string): string | undefined {
    const symbols = typed.toUpperCase().match(/[^\s{}[\]/-]+/g) ?? [];
    const phonemes = symbols.map((symbol) => symbol.replace(/^[AEIOU][A-Z]$/, '$&0'));
    // Without a digit, "AY" and "EH" are respellings, and "N P" are letters.
    const isMeant = /\d/.test(typed) || (/^[A-Z ]+$/.test(typed) && symbols.length > 2 && /\d/.test(phonemes.join()));
    return isMeant && phonemes.every((phoneme) => PHONEMES.includes(phoneme)) ? phonemes.join(' ') : undefined;
}

/** The phonemes of a field typed in IPA or ARPAbet; undefined for anything else. */
export function readNotation(typed: string): string | undefined {
    const phonemes = readArpabet(typed) ?? (IPA_SIGNS.test(typed) ? readIpa(typed) : '');
    return /\d/.test(phonemes) ? withMainStress(phonemes) : undefined;
}
