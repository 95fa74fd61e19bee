import { rememberRecent } from '../../text/recent';
import { CLITICS } from '../endings';
import type { Lexicon } from '../lexicon';
import type { Pronouncer } from '../pronouncer';
import { digitAt, findInTable } from '../sorted-table';
import { plainSpelling } from '../spelling';
import { createContextReader } from './context';
import { featuresOf } from './features';
import { type Heteronym, type HeteronymModel, likeliestReading, scoreSenses, WEIGHT_STEP, ZERO_DIGIT } from './model';

const REMEMBERED = 10_000;

export function createHeteronymResolver(model: HeteronymModel, lexicon: Lexicon): Pronouncer['heteronymAt'] {
    const contextOf = createContextReader(lexicon);

    const weightsOf = rememberRecent(REMEMBERED, (key: string) => {
        const row = findInTable(model.weights, key);
        return row ? Array.from(row, (_, index) => (digitAt(row, index) - ZERO_DIGIT) * WEIGHT_STEP) : undefined;
    });

    const heteronymOf = rememberRecent(REMEMBERED, (token: string) => {
        // An accent has already settled "résumé" and "learnèd".
        const [stem = '', clitic = ''] = /[À-ÿ\u0300\u0301]/.test(token) ? [] : plainSpelling(token).split("'");
        const row = clitic === '' || CLITICS.has(clitic) ? findInTable(model.words, stem) : undefined;
        return row ? { heteronym: JSON.parse(row) as Heteronym, clitic } : undefined;
    });

    return (tokens, index) => {
        const token = tokens[index] ?? '';
        const found = heteronymOf(token);
        if (!found) {
            return null;
        }
        const { heteronym, clitic } = found;
        const scores = scoreSenses(heteronym, featuresOf(contextOf(tokens, index), heteronym.hasTopics), weightsOf);
        const { phonemes = '', respelling = '' } = heteronym.readings[likeliestReading(heteronym, scores)] ?? {};
        return {
            phonemes: CLITICS.get(clitic)?.(phonemes) ?? phonemes,
            respelling: respelling ? respelling + (clitic && `'${clitic}`) : token,
        };
    };
}
