import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from '@/components/routes';

export const navigationRef = createNavigationContainerRef<StackParamList>();
