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

function atob(base64Text) {
  const alphabet =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
  const bits = Array.from(base64Text.replace(/=+$/, ''), (character) =>
    alphabet.indexOf(character).toString(2).padStart(6, '0')
  ).join('');
  return (bits.match(/.{8}/g) ?? [])
    .map((byte) => String.fromCharCode(parseInt(byte, 2)))
    .join('');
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
  atob,
  console: { log: print, warn: print, error: print },
  TextEncoder,
});
