import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves. */
  onConfirm(): Promise<void>;
}

export function ConfirmationSheet({
  title,
  subtitle,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmationSheetProps): ReactElement {
  const navigation = useNavigation();
  const [isPending, setIsPending] = useState(false);

  async function confirmAndClose(): Promise<void> {
    setIsPending(true);
    await onConfirm();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      {children}
      <ButtonRow
        buttons={[
          {
            label: 'Cancel',
            variant: 'secondary',
            disabled: isPending,
            onPress: navigation.goBack,
          },
          {
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
            disabled: isPending,
            onPress: confirmAndClose,
          },
        ]}
      />
    </Sheet>
  );
}
