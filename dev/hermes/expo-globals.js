// The implementations that Expo installs on the phone, in order: URL needs TextDecoder as it loads.

globalThis.TextDecoder = require('expo/src/winter/TextDecoder').TextDecoder;
globalThis.URL = require('whatwg-url-minimum').URL;
globalThis.URLSearchParams = require('whatwg-url-minimum').URLSearchParams;
globalThis.structuredClone = require('@ungap/structured-clone').default;
