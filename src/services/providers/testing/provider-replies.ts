/** What each provider expects and answers, after its SDK's types and its documented errors. */

const masked = (key) => `${key.slice(0, 8)}******${key.slice(-4)}`;
const bearer = (headers) => headers.get('authorization')?.replace(/^Bearer /, '');

const openAiError = (status, code, message) => [status, { error: { message, type: code, param: null, code } }];
const anthropicError = (status, type, message) => [status, { type: 'error', error: { type, message } }];
const geminiError = (code, status, message, details = []) => [code, { error: { code, message, status, details } }];
const elevenLabsError = (code, status, message) => [code, { detail: { status, message } }];

const claude = (id, name, supported = true) => ({
    id,
    type: 'model',
    display_name: name,
    lifecycle: 'active',
    capabilities: { structured_outputs: { supported } },
});
const gemini = (id, method = 'generateContent') => ({
    name: `models/${id}`,
    displayName: id,
    supportedGenerationMethods: [method],
});
const voice = (name, gender, useCase = 'characters_animation') => ({
    voice_id: `id-${name}`,
    name,
    category: 'premade',
    labels: { gender, age: 'middle_aged', use_case: useCase },
});

const VOICE_PAGES = [
    [voice('Ada', 'female'), voice('Ben', 'male'), voice('Cleo', 'female')],
    [voice('Dov', 'male'), voice('Nell', 'female', 'narrative_story')],
];

export const PROVIDER_REPLIES = {
    'api.openai.com': {
        keyOf: bearer,
        listPath: '/v1/models',
        workPath: /^\/v1\/chat\/completions$/,
        isValid: ({ model, response_format: format }) => model && format.json_schema.name && format.json_schema.schema,
        list: () => ({
            object: 'list',
            data: ['whisper-1', 'gpt-4o-mini-tts', 'gpt-5-mini', 'gpt-5'].map((id, created) => ({ id, created })),
        }),
        answer: (content, ending) => ({
            choices: [
                {
                    finish_reason: ending === 'cutOff' ? 'length' : 'stop',
                    message: ending === 'refusal' ? { content: null, refusal: 'No.' } : { content, refusal: null },
                },
            ],
        }),
        badKey: (key) => openAiError(401, 'invalid_api_key', `Incorrect API key provided: ${masked(key)}.`),
        quota: () => openAiError(429, 'insufficient_quota', 'You exceeded your current quota.'),
        rateLimit: () => openAiError(429, 'rate_limit_exceeded', 'Rate limit reached.'),
    },
    'api.anthropic.com': {
        keyOf: (headers) => headers.get('anthropic-version') && bearer(headers),
        listPath: '/v1/models',
        workPath: /^\/v1\/messages$/,
        isValid: ({ model, max_tokens: most, output_config: { format } }) => model && most > 0 && format.schema,
        list: () => ({
            data: [claude('claude-opus', 'Opus'), claude('claude-haiku', 'Haiku'), claude('claude-old', 'Old', false)],
            has_more: false,
        }),
        answer: (text, ending) => ({
            stop_reason: { cutOff: 'max_tokens', refusal: 'refusal' }[ending] ?? 'end_turn',
            content: [
                { type: 'thinking', thinking: 'Hm.' },
                { type: 'text', text },
            ],
        }),
        badKey: () => anthropicError(401, 'authentication_error', 'API key is invalid.'),
        quota: () => anthropicError(402, 'billing_error', 'Your credit balance is too low.'),
        rateLimit: () => anthropicError(429, 'rate_limit_error', 'Rate limit reached.'),
    },
    'generativelanguage.googleapis.com': {
        keyOf: (headers) => headers.get('x-goog-api-key'),
        listPath: '/v1/models',
        workPath: /^\/v1\/models\/[\w.-]+:generateContent$/,
        isValid: ({ generationConfig: config }) => config.responseMimeType && config.responseJsonSchema,
        list: () => ({
            models: [gemini('gemini-2.5-pro'), gemini('gemini-2.5-flash'), gemini('gemini-embedding', 'embedContent')],
        }),
        answer(text, ending) {
            const content = { parts: [{ text: 'Hm.', thought: true }, { text }] };
            return ending === 'refusal'
                ? { promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } }
                : { candidates: [{ content, finishReason: ending === 'cutOff' ? 'MAX_TOKENS' : 'STOP' }] };
        },
        badKey: () => geminiError(400, 'INVALID_ARGUMENT', 'API key not valid.', [{ reason: 'API_KEY_INVALID' }]),
        quota: () => geminiError(429, 'RESOURCE_EXHAUSTED', 'You exceeded your current quota.'),
        rateLimit: () => geminiError(429, 'RESOURCE_EXHAUSTED', 'Rate limit reached.'),
    },
    'api.elevenlabs.io': {
        keyOf: (headers) => headers.get('xi-api-key'),
        listPath: '/v2/voices',
        workPath: /^\/v1\/text-to-speech\/[\w-]+\/stream\/with-timestamps$/,
        isValid: ({ text }, query) => text && query.get('output_format') === 'pcm_22050',
        list(query) {
            const isFirst = !query.has('next_page_token');
            return { voices: VOICE_PAGES[isFirst ? 0 : 1], has_more: isFirst, next_page_token: isFirst ? 'p2' : null };
        },
        badKey: (key) => elevenLabsError(401, 'invalid_api_key', `Invalid API key: ${key}`),
        quota: () => elevenLabsError(401, 'quota_exceeded', 'This request exceeds your quota.'),
        rateLimit: () => elevenLabsError(429, 'too_many_concurrent_requests', 'Too many concurrent requests.'),
        refusal: () => [422, { detail: [{ loc: ['body', 'text'], msg: 'This text is not allowed.', type: 'value' }] }],
    },
};

export const SAMPLES_PER_CHARACTER = 882;
export const sampleAt = (index) => Math.round(8000 * Math.sin(index / 16));

/** A tone as long as the text, in lines that each end in the middle of a sample. */
export function speechLines(text, timesRestart) {
    const characters = [...text];
    const pcm = Int16Array.from({ length: characters.length * SAMPLES_PER_CHARACTER }, (_, at) => sampleAt(at));
    const byteAt = (character) => character && character * SAMPLES_PER_CHARACTER * 2 + 1;
    const lines = [];
    for (let first = 0; first < characters.length; first += 7) {
        const piece = characters.slice(first, first + 7);
        const secondsAt = (at) => (((timesRestart ? 0 : first) + at) * SAMPLES_PER_CHARACTER) / 22_050;
        const audio = Buffer.from(pcm.buffer).subarray(byteAt(first), byteAt(first + 7));
        const alignment = {
            characters: piece,
            character_start_times_seconds: piece.map((_, at) => secondsAt(at)),
            character_end_times_seconds: piece.map((_, at) => secondsAt(at + 1)),
        };
        lines.push({ audio_base64: audio.toString('base64'), alignment });
    }
    return [...lines, { audio_base64: '', alignment: null }].map((line) => JSON.stringify(line)).join('\n');
}
