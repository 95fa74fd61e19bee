import { z } from 'zod';

import { createProviderClient, type Network } from '../providers/provider-client';
import { ANSWER_PATIENCE_MS, unfinishedAnswer, withDefaultFirst, type LanguageModel } from './language-model';

// The list gives no abilities, so names have to tell which models chat and follow a schema.
const CHATS = /^(gpt-(4o|4\.|[5-9]|\d\d)|o[3-9])/;
const SPECIALIST = /audio|realtime|image|tts|transcribe|search|codex|-pro/;

const modelsSchema = z.object({ data: z.array(z.object({ id: z.string(), created: z.number() })) });

const choiceSchema = z.object({
    finish_reason: z.string(),
    message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

export function createOpenAi(network: Network, key: string): LanguageModel {
    const client = createProviderClient(network, {
        provider: 'openai',
        address: 'https://api.openai.com/v1',
        key,
        headers: { Authorization: `Bearer ${key}` },
    });
    return {
        async listModels() {
            const { data } = await client.json({ path: '/models' }, modelsSchema);
            const models = data
                .filter(({ id }) => CHATS.test(id) && !SPECIALIST.test(id))
                .sort((a, b) => b.created - a.created)
                .map(({ id }) => ({ id, name: id }));
            return withDefaultFirst(models, /-mini$/);
        },
        async askForJson({ model, instructions, input, schema }) {
            const body = {
                model,
                store: false,
                messages: [
                    { role: 'system', content: instructions },
                    { role: 'user', content: input },
                ],
                response_format: { type: 'json_schema', json_schema: { name: 'answer', strict: true, schema } },
            };
            const { choices } = await client.json(
                { path: '/chat/completions', body, patienceMs: ANSWER_PATIENCE_MS },
                z.object({ choices: z.array(choiceSchema).min(1) }),
            );
            const { finish_reason: ending, message } = choices[0]!;
            if (ending !== 'stop' || message.refusal) {
                throw unfinishedAnswer(ending === 'length');
            }
            return message.content ?? '';
        },
    };
}
