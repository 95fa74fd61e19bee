// What a current Hermes has built in and this older one lacks, and the TextDecoder that Expo installs.
import { TextDecoder } from '../../../node_modules/expo/src/winter/TextDecoder';

function at(index) {
    return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
    Object.defineProperty(prototype, 'at', { value: at, configurable: true, writable: true });
}

class TextEncoder {
    encode(text) {
        return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
    }
}

Object.assign(globalThis, { TextDecoder, TextEncoder });
