import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsForeground, useServices } from '@/components/ServicesContext';
import type { Size } from '@/lib/detection/image';
import { getBubbleLayout } from '@/lib/overlay/geometry';

import { DraggableBubble } from './DraggableBubble';

/** The bubble inside Askance. In the background the native bubble takes its position. */
export function FloatingEye(): ReactElement {
  const { overlay, settings } = useServices();
  const isActive = useStore(overlay.store, (state) => state.isActive);
  const { overlayX, overlayY } = useStore(settings.store, (state) => state.settings);
  const isForeground = useIsForeground();

  const windowSize = useWindowDimensions();
  const [layerSize, setLayerSize] = useState<Size | null>(null);
  const { width, height } = layerSize ?? windowSize;
  const display = { width, height, insets: useSafeAreaInsets() };

  return (
    <View
      style={styles.layer}
      onLayout={({ nativeEvent: { layout } }) => setLayerSize(layout.height > 0 ? layout : null)}
    >
      {isActive && isForeground && (
        <DraggableBubble
          display={display}
          layout={getBubbleLayout({ x: overlayX, y: overlayY }, display)}
          onTap={() => overlay.scanScreen()}
          onMove={(fraction) => overlay.savePosition(fraction)}
          onDismiss={() => void overlay.setEnabled(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
