import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SignalScore } from '@/lib/detection/signalScore';
import type { LockSupport } from '@/lib/history/HistoryController';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import type { Retention } from '@/lib/settings/settings';

export type TabParamList = { Home: undefined; History: undefined; Settings: undefined };

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: undefined;
  LastResult: undefined;
  StoredResult: { recordId: string };
  Accuracy: undefined;
  Licences: undefined;
  SignalSheet: { record: ScanRecord; signal: SignalScore };
  CertaintySheet: { record: ScanRecord };
  DepthSheet: undefined;
  RetentionSheet: undefined;
  LowerRetentionSheet: { retention: Retention; recordCount: number };
  LockSheet: { support: LockSupport };
  ClearHistorySheet: undefined;
};

export type RouteProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends StackParamList {}
  }
}
