import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import QuickCrypto from 'react-native-quick-crypto';

import { createEngine } from '@/lib/detection/createEngine';
import type { Cipher } from '@/lib/storage/Cipher';
import { createSqlHistoryStore, DATABASE_NAME } from '@/lib/storage/createSqlHistoryStore';
import { createServices, type Services } from '@/lib/services';
import { credentialKeyModule } from '@/modules/credential-key';

import { bitmapDecoder } from './BitmapImage';
import { createScreenCapture } from './createScreenCapture';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceModelRuntime } from './deviceModelRuntime';
import { deviceOverlay } from './deviceOverlay';
import { deviceSecretStore } from './deviceSecretStore';
import { deviceShareIntake } from './deviceShareIntake';

/** The library declares one signature for diffieHellman's synchronous and callback forms. */
const cipher: Cipher = {
  ...QuickCrypto,
  diffieHellman: QuickCrypto.diffieHellman as unknown as Cipher['diffieHellman'],
};

export function createDeviceServices(): Services {
  return createServices({
    engine: createEngine(deviceModelRuntime),
    imageDecoder: bitmapDecoder,
    shareIntake: deviceShareIntake,
    screenCapture: createScreenCapture(),
    overlay: deviceOverlay,
    lifecycle: deviceLifecycle,
    storage: {
      historyStore: createSqlHistoryStore(() => openDatabaseAsync(DATABASE_NAME)),
      authenticator: deviceAuthenticator,
      secretStore: deviceSecretStore,
      credentialKeyStore: credentialKeyModule,
      flagStore: AsyncStorage,
      cipher,
    },
  });
}
