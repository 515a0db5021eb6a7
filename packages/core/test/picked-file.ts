import type { PickedFile } from '../src/ports';

export function createPickedFile(content: string | Uint8Array, name = 'picked-file'): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, size: bytes.length, bytes: async () => bytes, release: () => undefined };
}
