import type { SharedItem, ShareIntake } from '@/lib/scan/ShareIntake';

export class FakeShareIntake implements ShareIntake {
  /** Stands in for the system photo picker. By default the user picks nothing. */
  pickImage: ShareIntake['pickImage'] = () => Promise.resolve(null);

  private readonly pendingItems: SharedItem[] = [];
  private readonly listeners = new Set<() => void>();

  takePendingShare(): Promise<SharedItem | null> {
    return Promise.resolve(this.pendingItems.shift() ?? null);
  }

  addShareListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  shareItem(item: SharedItem): void {
    this.pendingItems.push(item);
    this.listeners.forEach((listener) => listener());
  }

  shareFile(bytes: Uint8Array): void {
    this.shareItem({ kind: 'file', bytes });
  }

  shareLink(): void {
    this.shareItem({ kind: 'rejected', reason: 'notAnImage' });
  }
}
