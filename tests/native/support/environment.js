const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);
const { register } = require('tsx/cjs/api');

/** Loads the backend outside the test sandbox, where React Native has replaced Node's globals. */
module.exports = class NativeJourneyEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const unregister = register();
    this.global.startBackendWithStores = require('./backend.ts').startBackendWithStores;
    unregister();
  }
};
