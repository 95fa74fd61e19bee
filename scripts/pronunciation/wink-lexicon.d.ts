declare module 'wink-lexicon' {
    const tables: {
        /** Penn Treebank tags, likeliest first. */
        lexicon: Record<string, string[] | undefined>;
        wnWords: Record<string, number | undefined>;
        wnWordSenses: number[][];
        wnSenses: string[];
        wnVerbExceptions: Record<string, string | undefined>;
    };
    export default tables;
}
