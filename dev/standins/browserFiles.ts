import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/services';

async function download(name: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser has no share sheet, so what is shared is downloaded. */
export const browserFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).flatMap(({ name, file }) =>
      file
        ? { name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
        : [],
    );
  },
  shareFile: download,
  shareText: (text) => download('per500-piece.txt', text),
};
