import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The part of expo-file-system that the native device uses, on a real temporary directory. Its URIs are plain paths.

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'dotori-files-'));

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = path.join(...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)));
  }
  get name() {
    return path.basename(this.uri);
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists() {
    return fs.statSync(this.uri, { throwIfNoEntry: false })?.isDirectory() ?? false;
  }
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn<Promise<unknown>, [string, File]>();

  get exists() {
    return fs.statSync(this.uri, { throwIfNoEntry: false })?.isFile() ?? false;
  }
  get extension() {
    return path.extname(this.uri);
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  text() {
    return fs.promises.readFile(this.uri, 'utf8');
  }
  write(contents: string | Uint8Array) {
    return fs.promises.writeFile(this.uri, contents);
  }
  copy(target: File | Directory) {
    const { uri } = target instanceof Directory ? new File(target, this.name) : target;
    return fs.promises.copyFile(this.uri, uri, fs.constants.COPYFILE_EXCL);
  }
  moveSync(target: File) {
    fs.renameSync(this.uri, target.uri);
    this.uri = target.uri;
  }
}

export const Paths = { cache: new Directory(rootDirectory, 'cache'), document: new Directory(rootDirectory, 'files') };

export function removeAllFiles(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}
