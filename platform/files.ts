import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files } from '@/services';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const files: Files = {
  async pick() {
    // Any type, because Android's file providers disagree about what a CSV is.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, size: file.size, bytes: () => file.bytes() };
    });
  },
  async shareFile(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    // As bytes, so that no native string conversion can drop the byte-order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, name.endsWith('.csv') ? CSV : {});
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
