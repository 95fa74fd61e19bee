import { createScript } from './create-script';
import type { Pronouncer } from './pronunciation/pronouncer';
import type { Narrator } from './script';
import { dictionaryOf } from './spoken/dictionary';

export function createNarrator(pronouncer: Pronouncer): Narrator {
    return { script: (source, dictionary) => createScript(source, dictionaryOf(dictionary), pronouncer) };
}
