const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The preset replaces `fetch` with a stub. This exposes Node's as `nodeFetch`. */
module.exports = class NodeFetchEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
};
