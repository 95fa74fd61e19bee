import { z } from 'zod';

import { createProviderClient, type Network } from '../providers/provider-client';
import { ANSWER_PATIENCE_MS, unfinishedAnswer, withDefaultFirst, type LanguageModel } from './language-model';

const MOST_ANSWER_TOKENS = 20_000;

const modelsSchema = z.object({
    data: z.array(
        z.object({
            id: z.string(),
            display_name: z.string(),
            lifecycle: z.string().optional(),
            capabilities: z.object({ structured_outputs: z.object({ supported: z.boolean() }).nullish() }).nullish(),
        }),
    ),
});

const messageSchema = z.object({
    stop_reason: z.string().nullable(),
    content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

export function createAnthropic(network: Network, key: string): LanguageModel {
    const client = createProviderClient(network, {
        provider: 'anthropic',
        address: 'https://api.anthropic.com/v1',
        key,
        headers: {
            Authorization: `Bearer ${key}`,
            'anthropic-version': '2026-10-21',
            // Browsers are refused without it. The danger it names is a site's own key, and this one is the listener's.
            'anthropic-dangerous-direct-browser-access': 'true',
        },
    });
    return {
        async listModels() {
            const { data } = await client.json({ path: '/models?limit=100' }, modelsSchema);
            const models = data
                .filter(({ lifecycle }) => lifecycle !== 'retired')
                .filter(({ capabilities }) => capabilities?.structured_outputs?.supported !== false)
                .map(({ id, display_name: name }) => ({ id, name }));
            return withDefaultFirst(models, /haiku/);
        },
        async askForJson({ model, instructions, input, schema }) {
            const body = {
                model,
                max_tokens: MOST_ANSWER_TOKENS,
                system: instructions,
                messages: [{ role: 'user', content: input }],
                output_config: { format: { type: 'json_schema', schema } },
            };
            const { stop_reason: ending, content } = await client.json(
                { path: '/messages', body, patienceMs: ANSWER_PATIENCE_MS },
                messageSchema,
            );
            if (ending !== 'end_turn') {
                throw unfinishedAnswer(ending !== 'refusal');
            }
            return content.map(({ type, text }) => (type === 'text' ? text : '')).join('');
        },
    };
}
