import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from './theme';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fonts.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
  [fonts.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
};
