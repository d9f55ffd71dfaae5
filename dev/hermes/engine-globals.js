// What the phone's Hermes has and the command-line Hermes 0.12 lacks.

class TextEncoder {
  encode(text) {
    const wellFormedText = Array.from(text, (character) =>
      /^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character
    ).join('');
    const byteText = unescape(encodeURIComponent(wellFormedText));
    return Uint8Array.from(byteText, (byte) => byte.charCodeAt(0));
  }
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

const TypedArray = Object.getPrototypeOf(Uint8Array);
for (const { prototype } of [Array, String, TypedArray]) {
  Object.defineProperty(prototype, 'at', { value: at });
}

const { print } = globalThis;
Object.assign(globalThis, {
  console: { log: print, warn: print, error: print },
  TextEncoder,
});
