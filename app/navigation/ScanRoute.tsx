import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RouteProps } from '@/components/routes';
import { useServices } from '@/components/ServicesContext';
import { useChooseImage } from '@/components/useChooseImage';

import { ResultScreen } from '../screens/ResultScreen';
import { ScanFailureScreen } from '../screens/ScanFailureScreen';
import { ScanningScreen } from '../screens/ScanningScreen';

/** Shows the current scan. Leaving it, by a button or Android's Back, ends that scan. */
export function ScanRoute({ navigation }: RouteProps<'Scan'>): ReactElement | null {
  const { scan: controller, overlay } = useServices();
  const { scan, lastItem } = useStore(controller.store);
  const chooseImage = useChooseImage();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (controller.isScanning()) controller.cancel();
        else if (controller.store.getState().scan.status !== 'cancelled') {
          controller.dismissOutcome();
        }
      }),
    [navigation, controller],
  );

  if (scan.status === 'scanning') {
    return <ScanningScreen progress={scan.progress} onCancel={() => controller.cancel()} />;
  }
  if (scan.status !== 'completed' && scan.status !== 'failed') return null;

  const actions = {
    onDone: navigation.goBack,
    onScanAgain: scan.source === 'image' ? chooseImage : () => overlay.scanScreen(),
  };
  if (scan.status === 'failed') return <ScanFailureScreen failure={scan} {...actions} />;

  const { record, isSaved } = scan;
  const thumbnail = lastItem?.record.id === record.id ? lastItem.thumbnail : null;
  return <ResultScreen key={record.id} {...{ record, thumbnail, isSaved }} {...actions} />;
}
