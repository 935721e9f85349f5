import { testRuntimeContract } from "@/test/inference-runtime-contract";
import { createNodeRuntime } from "./node-runtime";

testRuntimeContract((modelPath) => createNodeRuntime(modelPath, 1));
