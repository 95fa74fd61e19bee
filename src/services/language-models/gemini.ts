import { z } from 'zod';

import { createProviderClient, type Network } from '../providers/provider-client';
import { ANSWER_PATIENCE_MS, unfinishedAnswer, withDefaultFirst, type LanguageModel } from './language-model';

const SPECIALIST = /audio|image|tts|live|robotics|computer-use/;

const modelsSchema = z.object({
    models: z
        .array(
            z.object({
                name: z.string(),
                displayName: z.string().optional(),
                supportedGenerationMethods: z.array(z.string()).default([]),
            }),
        )
        .default([]),
});

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });

// A blocked prompt is answered with 200 and no candidates.
const answerSchema = z.object({
    candidates: z
        .array(
            z.object({
                finishReason: z.string().optional(),
                content: z.object({ parts: z.array(partSchema).optional() }).optional(),
            }),
        )
        .default([]),
});

export function createGemini(network: Network, key: string): LanguageModel {
    const client = createProviderClient(network, {
        provider: 'gemini',
        address: 'https://generativelanguage.googleapis.com/v1',
        key,
        headers: { 'x-goog-api-key': key },
    });
    return {
        async listModels() {
            const { models } = await client.json({ path: '/models?pageSize=1000' }, modelsSchema);
            const choices = models
                .filter(({ name }) => name.startsWith('models/gemini') && !SPECIALIST.test(name))
                .filter(({ supportedGenerationMethods }) => supportedGenerationMethods.includes('generateContent'))
                .map(({ name, displayName }) => ({ id: name.slice('models/'.length), name: displayName ?? name }))
                .sort((a, b) => (a.id < b.id ? 1 : -1));
            return withDefaultFirst(choices, /-flash$/);
        },
        async askForJson({ model, instructions, input, schema }) {
            const body = {
                systemInstruction: { parts: [{ text: instructions }] },
                contents: [{ role: 'user', parts: [{ text: input }] }],
                generationConfig: { responseMimeType: 'application/json', responseJsonSchema: schema },
            };
            const path = `/models/${encodeURIComponent(model)}:generateContent`;
            const { candidates } = await client.json({ path, body, patienceMs: ANSWER_PATIENCE_MS }, answerSchema);
            const { finishReason, content } = candidates[0] ?? {};
            if (finishReason !== 'STOP') {
                throw unfinishedAnswer(finishReason === 'MAX_TOKENS');
            }
            return (content?.parts ?? []).map(({ text, thought }) => (thought ? '' : text)).join('');
        },
    };
}
