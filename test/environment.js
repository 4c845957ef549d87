const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKit = initializeCanvasKit();

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
