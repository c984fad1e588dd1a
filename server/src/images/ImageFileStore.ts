import { mkdirSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

const EXTENSION = '.jpg';

/** Stores each image as images/OWNER_ID/IMAGE_ID.jpg. Both ids come from the database. */
export class ImageFileStore {
  private readonly rootDirectory: string;

  constructor(dataDirectory: string) {
    this.rootDirectory = join(dataDirectory, 'images');
    mkdirSync(this.rootDirectory, { recursive: true, mode: 0o700 });
  }

  async writeImage(ownerId: string, imageId: string, jpeg: Uint8Array): Promise<void> {
    await mkdir(this.getOwnerDirectory(ownerId), { recursive: true });
    await writeFile(this.getImagePath(ownerId, imageId), jpeg, { flush: true });
  }

  /** Returns undefined when the file has been deleted. */
  async readImage(ownerId: string, imageId: string): Promise<Buffer | undefined> {
    try {
      return await readFile(this.getImagePath(ownerId, imageId));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
      throw error;
    }
  }

  async deleteImages(ownerId: string, imageIds: string[]): Promise<void> {
    for (const imageId of imageIds) {
      await rm(this.getImagePath(ownerId, imageId), { force: true });
    }
  }

  /** Retries, because a request in progress can add a file during the removal. */
  async deleteOwnerDirectory(ownerId: string): Promise<void> {
    await rm(this.getOwnerDirectory(ownerId), { recursive: true, force: true, maxRetries: 3 });
  }

  async listOwnerIds(): Promise<string[]> {
    const entries = await readdir(this.rootDirectory, { withFileTypes: true });
    return entries.filter(entry => entry.isDirectory()).map(entry => entry.name);
  }

  async listImageIds(ownerId: string): Promise<string[]> {
    const fileNames = await readdir(this.getOwnerDirectory(ownerId));
    return fileNames.map(fileName => basename(fileName, EXTENSION));
  }

  private getOwnerDirectory(ownerId: string): string {
    return join(this.rootDirectory, ownerId);
  }

  private getImagePath(ownerId: string, imageId: string): string {
    return join(this.getOwnerDirectory(ownerId), imageId + EXTENSION);
  }
}
