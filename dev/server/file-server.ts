import path from "node:path";
import sirv from "sirv";
import { z } from "zod";
import type { RangeRequest } from "@/src/lib/device/downloader";
import type { FileStore } from "@/src/lib/device/file-store";
import { createNodeDownloader } from "./node-downloader";
import { createNodeFileStore } from "./node-file-store";
import { startRpcServer } from "./rpc-server";

const ROOT_DIRECTORY = path.join(__dirname, "../../.cache/browser-files");
const FAKE_AUDIO_DIRECTORY = path.join(__dirname, "../fake-synth/audio");

/** Keeps the files of each browser profile, which has its own database, in its own directory. */
export function startFileServer(modelUrl: string): Promise<string> {
  const serveProfileFile = sirv(ROOT_DIRECTORY, { dev: true });
  const serveFakeAudio = sirv(FAKE_AUDIO_DIRECTORY, { dev: true });
  return startRpcServer({
    serveFile: (request, response) =>
      serveProfileFile(request, response, () => serveFakeAudio(request, response)),
    async handleCall(target, parameters, signal) {
      const [profileId, method] = target.split("/");
      const directory = path.join(ROOT_DIRECTORY, z.uuid().parse(profileId));
      if (method === "downloadRange") {
        const range = parameters[0] as RangeRequest;
        const request = { ...range, url: modelUrl, signal, onProgress: (): void => {} };
        return createNodeDownloader(directory).downloadRange(request);
      }
      const [firstParameter, secondParameter] = parameters;
      return createNodeFileStore(directory)[method as keyof FileStore](
        firstParameter,
        secondParameter,
      );
    },
  });
}
