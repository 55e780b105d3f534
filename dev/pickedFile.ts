import type { PickedFile } from '@/services';

export function pickedFile(content: string | Uint8Array, name = 'file.csv'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, bytes: async () => bytes };
}
