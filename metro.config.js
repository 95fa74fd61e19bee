const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'onnx', 'ort');
// On two cores, Metro would use only one.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));

// In a browser a module runs when it is first used, which shortens launch. Phones keep the order that Expo tests.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = withNativewind(config);
