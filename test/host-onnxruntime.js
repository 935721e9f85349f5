// onnxruntime-node aborts the process if it is initialized twice, and Jest evaluates a module once
// for each test file. So all test files share the copy that Node itself loads.
module.exports = globalThis.requireInHost("onnxruntime-node");
