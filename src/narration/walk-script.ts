import type { Script, ScriptSentence } from './script';

/** Every sentence from `offset` on, each worked out as it is asked for. */
export function* walkScript(script: Script, offset = 0): Generator<ScriptSentence> {
    for (let sentence = script.sentenceAt(offset); sentence; sentence = script.sentenceAt(sentence.end)) {
        yield sentence;
    }
}
