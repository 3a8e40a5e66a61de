import type { ShareIntake } from '@/lib/scan/ShareIntake';
import { shareIntakeModule } from '@/modules/share-intake';

export const deviceShareIntake: ShareIntake = {
  takePendingShare: () => shareIntakeModule.takePendingShare(),
  pickImage: () => shareIntakeModule.pickImage(),
  addShareListener(listener) {
    const subscription = shareIntakeModule.addListener('onShare', listener);
    return () => subscription.remove();
  },
};
