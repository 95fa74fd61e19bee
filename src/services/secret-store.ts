/** Where the session token and API keys live. Names may hold letters, digits, `.`, `-` and `_`. */
export type SecretStore = {
    get(name: string): Promise<string | null>;
    set(name: string, value: string): Promise<void>;
    remove(name: string): Promise<void>;
};

export function createMemorySecretStore(): SecretStore {
    const values = new Map<string, string>();
    return {
        get: async (name) => values.get(name) ?? null,
        set: async (name, value) => void values.set(name, value),
        remove: async (name) => void values.delete(name),
    };
}
