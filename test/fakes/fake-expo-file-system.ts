import { createHash } from "node:crypto";
import fs from "node:fs";
import { basename, dirname, join } from "node:path";

// The part of expo-file-system that the file store uses, on Node's files, with paths as URIs. Like
// the native code it throws for a missing parent, an existing destination or a missing file.

type Handle = { writeBytes(bytes: Uint8Array): Promise<void>; close(): void };

export const Paths = { document: "" };
export const FileMode = { Append: "wa", Truncate: "wt" };
export const openHandles = new Set<Handle>();

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = join(
      ...segments.map((segment) => (segment instanceof Entry ? segment.uri : segment)),
    );
  }

  get name(): string {
    return basename(this.uri);
  }

  get exists(): boolean {
    return fs.existsSync(this.uri);
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}): void {
    if (!this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
    else if (!idempotent) throw new Error(`EEXIST: ${this.uri}`);
  }

  list(): Entry[] {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get parentDirectory(): Directory {
    return new Directory(dirname(this.uri));
  }

  get size(): number {
    return this.exists ? fs.statSync(this.uri).size : 0;
  }

  create(): void {
    fs.writeFileSync(this.uri, "", { flag: "wx" });
  }

  delete(): void {
    fs.unlinkSync(this.uri);
  }

  open(mode: string): Handle {
    fs.accessSync(this.uri);
    if (mode === FileMode.Truncate) fs.truncateSync(this.uri);
    const handle: Handle = {
      writeBytes: async (bytes) => fs.appendFileSync(this.uri, bytes),
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }

  async bytes(): Promise<Uint8Array> {
    return fs.readFileSync(this.uri);
  }

  async digest(algorithm: string): Promise<string> {
    return createHash(algorithm).update(fs.readFileSync(this.uri)).digest("hex");
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`EEXIST: ${destination.uri}`);
    fs.renameSync(this.uri, destination.uri);
  }
}
