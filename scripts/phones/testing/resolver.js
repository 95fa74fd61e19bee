const resolveAsReactNative = require('react-native/jest/resolver');

const KEEPS_PLAIN_COMPONENTS = /node_modules[\\/](react-native|react-native-css|jest-expo|@testing-library)\b(?!-)/;

/** As NativeWind does in Metro, hands out the components that understand `className`. */
module.exports = (request, options) => {
    const isStyled = request === 'react-native' && !KEEPS_PLAIN_COMPONENTS.test(options.basedir);
    return resolveAsReactNative(isStyled ? 'react-native-css/components' : request, options);
};
