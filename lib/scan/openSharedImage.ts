import type { ImageDecoder, ImageSource } from '@/lib/detection/image';

import { ScanError } from './ScanError';
import type { Provenance } from './scanRecord';
import type { SharedItem } from './ShareIntake';

export interface SharedImage {
  /** The caller releases it. */
  image: ImageSource;
  provenance: Provenance;
}

/** Validates and decodes a shared file. Rejects with a ScanError. */
export async function openSharedImage(
  item: SharedItem,
  decoder: ImageDecoder,
): Promise<SharedImage> {
  if (item.kind === 'rejected') throw new ScanError(item.reason, `share rejected: ${item.reason}`);
  if (item.bytes.length === 0) throw new ScanError('empty', 'file has 0 bytes');
  const image = await decoder.decode(item.bytes).catch((cause: unknown) => {
    throw new ScanError('unreadable', 'decoder rejected the file', { cause });
  });
  return { image, provenance: { declaresAi: false, generator: null } };
}
