import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { OutcomeActions, type OutcomeActionsProps } from '@/components/result/OutcomeActions';
import { ProvenanceCard } from '@/components/result/ProvenanceCard';
import { StackHeader } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors } from '@/components/ui/theme';
import { SCAN_ERROR_TEXTS } from '@/lib/presentation/scanText';
import type { ScanErrorCode } from '@/lib/scan/ScanError';
import type { ScanOutcome } from '@/lib/scan/scanState';

/** A problem with the input is a warning; a fault of the app or the phone is an error. */
const ERROR_ICONS: Record<ScanErrorCode, { icon: IconName; color: string }> = {
  unsupportedType: { icon: 'document-outline', color: colors.warning },
  notAnImage: { icon: 'link-outline', color: colors.warning },
  tooLarge: { icon: 'expand-outline', color: colors.warning },
  tooManyPixels: { icon: 'expand-outline', color: colors.warning },
  tooSmall: { icon: 'contract-outline', color: colors.warning },
  empty: { icon: 'document-outline', color: colors.warning },
  unreadable: { icon: 'image-outline', color: colors.warning },
  noPicture: { icon: 'scan-outline', color: colors.warning },
  captureFailed: { icon: 'phone-portrait-outline', color: colors.error },
  engineUnavailable: { icon: 'hardware-chip-outline', color: colors.error },
  unexpected: { icon: 'alert-circle-outline', color: colors.error },
};

interface ScanFailureScreenProps extends Required<OutcomeActionsProps> {
  failure: Extract<ScanOutcome, { status: 'failed' }>;
}

export function ScanFailureScreen({
  failure: { errorCode, provenance },
  onDone,
  onScanAgain,
}: ScanFailureScreenProps): ReactElement {
  const { title, detail } = SCAN_ERROR_TEXTS[errorCode];
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const canRetry = errorCode !== 'engineUnavailable';
  return (
    <Screen
      header={<StackHeader title="No result" exitKind="close" onExit={onDone} />}
      footer={<OutcomeActions onDone={onDone} onScanAgain={canRetry ? onScanAgain : undefined} />}
    >
      <ProvenanceCard provenance={provenance} />
      <StatusMessage {...ERROR_ICONS[errorCode]} title={title} detail={detail} />
    </Screen>
  );
}
