import { memo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { VERDICT_ICONS } from '@/components/result/verdictIcons';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { selectStyles } from '@/components/ui/selectStyles';
import { Text } from '@/components/ui/Text';
import { colors, radius, verdictColors } from '@/components/ui/theme';
import { useIsTextLarge } from '@/components/ui/useIsTextLarge';
import type { HistoryEntry } from '@/lib/history/HistoryController';
import { formatTime } from '@/lib/presentation/dateText';
import { SOURCE_LABELS } from '@/lib/presentation/resultText';
import { describeVerdict, formatPercent, VERDICT_LABELS } from '@/lib/presentation/verdictText';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function describeEntry({ record, createdAt }: HistoryEntry): ListRowProps {
  if (!record) {
    return {
      icon: 'alert-circle-outline',
      iconColor: colors.mutedText,
      title: 'Unreadable entry',
      titleColor: colors.secondaryText,
      subtitle: `Damaged or altered · ${formatTime(createdAt)}`,
    };
  }
  const subtitle = `${SOURCE_LABELS[record.source]} · ${record.depth} · ${formatTime(createdAt)}`;
  return {
    icon: VERDICT_ICONS[record.verdict],
    iconColor: verdictColors[record.verdict],
    title: VERDICT_LABELS[record.verdict],
    titleColor: verdictColors[record.verdict],
    subtitle,
    value: record.confidence === null ? undefined : formatPercent(record.confidence),
    valueColor: colors.text,
    'aria-label': `${describeVerdict(record)}, ${subtitle}`,
  };
}

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface HistoryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpen(recordId: string): void;
  onDelete(recordId: string): void;
  /** Called when the row starts to reveal its Delete button. */
  onSwipe(swipeable: SwipeableRef): void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  isFirst,
  isLast,
  onOpen,
  onDelete,
  onSwipe,
}: HistoryRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const isTextLarge = useIsTextLarge();

  function handleSwipe(): void {
    setIsSwiped(true);
    onSwipe(swipeable);
  }

  function handlePress(): void {
    // Swipeable closes an open row itself when it is tapped.
    if (isSwiped) return;
    if (entry.record) onOpen(entry.id);
    else swipeable.current?.openRight();
  }

  const renderDeleteButton = (): ReactElement => (
    <Pressable
      role="button"
      aria-label="Delete"
      aria-hidden={!isSwiped}
      focusable={isSwiped}
      onPress={() => onDelete(entry.id)}
      style={({ pressed }) => selectStyles(styles, 'deleteButton', { pressed })}
    >
      <Icon name="trash" size={isTextLarge ? 32 : 20} />
      {!isTextLarge && <Text variant="captionStrong">Delete</Text>}
    </Pressable>
  );

  return (
    <View style={selectStyles(styles, 'row', { first: isFirst, last: isLast, divided: !isFirst })}>
      <Swipeable
        ref={swipeable}
        testID={`history-row-${entry.id}`}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={handleSwipe}
        onSwipeableWillOpen={handleSwipe}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={styles.content}
      >
        <ListRow
          {...describeEntry(entry)}
          onPress={handlePress}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(entry.id)}
        />
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.raised },
  content: { backgroundColor: colors.card },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: 84,
    backgroundColor: colors.destructive,
  },
  pressed: { opacity: 0.75 },
});
