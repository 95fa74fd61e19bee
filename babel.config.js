module.exports = (api) => {
    api.cache(true);
    // Some dependencies read import.meta, which Metro's output cannot hold.
    return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
