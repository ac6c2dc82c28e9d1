const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** The preset's environment, plus Node's own networking classes, which Expo's setup replaces with native stubs. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = { fetch, Headers, Request, Response, AbortController, AbortSignal };
  }
};
