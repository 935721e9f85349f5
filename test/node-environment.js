const { TestEnvironment } = require("jest-environment-node");

/** Shares Float32Array with the host realm, because onnxruntime-node checks it with instanceof. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Float32Array = Float32Array;
    // For host-onnxruntime.js.
    this.global.requireInHost = require;
  }
};
