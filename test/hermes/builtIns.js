// What the app's Hermes, or Expo, has and this much older one lacks. Nothing that a phone lacks belongs here.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

function supply(owner, name, value) {
  Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) supply(prototype, 'at', at);

class TextEncoder {
  encode(text = '') {
    const binary = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < bytes.length; index += 1) bytes[index] = binary.charCodeAt(index);
    return bytes;
  }
}

supply(globalThis, 'TextEncoder', TextEncoder);
supply(globalThis, 'TextDecoder', TextDecoder);
supply(globalThis, 'performance', { now: Date.now });
