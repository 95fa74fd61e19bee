import { ProviderError } from '../providers/provider-error';

export type ModelChoice = { id: string; name: string };

/** `input` is the text to work on. It is never mixed into `instructions`. */
export type JsonQuestion = { model: string; instructions: string; input: string; schema: object };

export type LanguageModel = {
    /** The models that can answer in JSON, with a cheap and quick one first. */
    listModels(): Promise<ModelChoice[]>;
    /** The text of a finished answer. A refusal or a cut-off answer rejects. */
    askForJson(question: JsonQuestion): Promise<string>;
};

/** A model that reasons can be silent for minutes over a long chapter. */
export const ANSWER_PATIENCE_MS = 240_000;

export function withDefaultFirst(models: ModelChoice[], isCheap: RegExp): ModelChoice[] {
    const cheap = models.find(({ id }) => isCheap.test(id));
    return cheap ? [cheap, ...models.filter((model) => model !== cheap)] : models;
}

export function unfinishedAnswer(wasCutOff: boolean): ProviderError {
    return new ProviderError('reply', wasCutOff ? 'The model’s answer was cut off.' : 'The model declined to answer.');
}
