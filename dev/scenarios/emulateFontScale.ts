import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a font scale of 1. After this call, each resize event reports the
 * root element's `data-font-scale` instead. Call it before any component subscribes.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
