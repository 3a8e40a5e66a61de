import type { Overlay, ResultPanel } from '@/lib/overlay/Overlay';
import { overlayModule, type OverlayResources } from '@/modules/overlay';

const RESOURCES: OverlayResources = {
  // The app loads these families at launch, which registers them with React Native's font manager.
  regularFont: 'Inter-Regular',
  semiBoldFont: 'Inter-SemiBold',
  boldFont: 'Inter-Bold',
  moveUpLabel: 'Move up',
  moveDownLabel: 'Move down',
  switchSideLabel: 'Move to the other side',
};

function setResultPanel(panel: ResultPanel | null): void {
  if (!panel) return overlayModule.setResultPanel(null, null);
  const { thumbnail, ...content } = panel;
  // Every ImageSource on the phone displays as a bitmap reference, never as a URI.
  overlayModule.setResultPanel(content, thumbnail && !('uri' in thumbnail) ? thumbnail : null);
}

export const deviceOverlay: Overlay = {
  getPermission: () => overlayModule.getPermission(),
  openPermissionSettings: () => overlayModule.openPermissionSettings(),
  getDisplay: () => overlayModule.getDisplay(),
  start: (appearance) => overlayModule.start(appearance, RESOURCES),
  stop: () => overlayModule.stop(),
  show: (layout) => overlayModule.show(layout),
  hide: () => overlayModule.hide(),
  setProgressPill: (pill) => overlayModule.setProgressPill(pill),
  setResultPanel,
  showToast: (text) => overlayModule.showToast(text),
  openApp: () => overlayModule.openApp(),
  addListener(name, listener) {
    const subscription = overlayModule.addListener(name, listener);
    return () => subscription.remove();
  },
};
