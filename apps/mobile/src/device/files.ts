import { runJob } from '@hourwick/core/jobs';
import type { Files } from '@hourwick/core/ports';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED = 'DocumentPicker';

const APPLE_TYPES = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

function remove(item: File | Directory) {
  if (item.exists) item.delete();
}

function* append(file: File, parts: readonly string[]) {
  for (const [index, part] of parts.entries()) {
    file.write(part, { append: true });
    yield index / parts.length;
  }
}

export const deviceFiles: Files = {
  async share({ name, type, parts }) {
    // The last export goes now and not when its sheet closes, as the receiving app may read it later.
    const folder = new Directory(Paths.cache, EXPORTS);
    remove(folder);
    folder.create();
    const file = new File(folder, name);
    file.create();
    await runJob(append(file, parts));
    await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type], dialogTitle: name });
  },

  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, bytes: () => copy.bytes(), release: () => remove(copy) };
  },

  async clearCache() {
    for (const name of [EXPORTS, PICKED]) remove(new Directory(Paths.cache, name));
  },
};
