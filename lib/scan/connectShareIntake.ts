import type { ScanController } from './ScanController';
import type { ShareIntake } from './ShareIntake';

/** Scans each share in arrival order. A share that arrives mid-scan waits for that scan to end. */
export function connectShareIntake(shareIntake: ShareIntake, controller: ScanController): void {
  async function scanPendingShares(): Promise<void> {
    let item = await shareIntake.takePendingShare();
    while (item) {
      await controller.queueImageScan(item);
      item = await shareIntake.takePendingShare();
    }
  }

  let queue = scanPendingShares();
  shareIntake.addShareListener(() => {
    queue = queue.then(scanPendingShares, scanPendingShares);
  });
}
