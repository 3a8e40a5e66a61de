import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';

import type { Thumbnail } from '@/lib/scan/analysis';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import type { LastItem, ScanState } from '@/lib/scan/scanState';
import { createServices, type Services } from '@/lib/services';
import { InMemoryHistoryStore } from '@/test/support/InMemoryHistoryStore';
import { seedStorage } from '@/test/support/seedStorage';

import { canvasDecoder } from '../browser/CanvasImage';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeOverlay } from '../fakes/FakeOverlay';
import { FakeShareIntake } from '../fakes/FakeShareIntake';
import { browserCipher } from '../fakes/storage/browserCipher';
import { createFakeStorage, type FakeStorage } from '../fakes/storage/createFakeStorage';
import { createStubEngine } from '../fakes/stubEngine';
import { createScenarioRecord } from './records';
import type { Scenario } from './scenarios';

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** A real photo appears only under an organic verdict, and a drawing under the others. */
function getThumbnail({ verdict }: ScanRecord): Thumbnail | null {
  if (verdict === 'UNSCANNABLE') return null;
  const { asset, width, height } = verdict.includes('ORGANIC')
    ? { asset: require('../samples/coffee.png'), width: 600, height: 400 }
    : { asset: require('./landscape.svg'), width: 960, height: 540 };
  return { width, height, source: { uri: Asset.fromModule(asset).uri }, release() {} };
}

async function prepareStorage(scenario: Scenario): Promise<FakeStorage> {
  const historyStore = new InMemoryHistoryStore();
  const storage = createFakeStorage(historyStore, browserCipher);
  const records = scenario.history?.map(createScenarioRecord).reverse();
  await seedStorage(storage, { ...scenario, records });
  if (scenario.securityChange) storage.security[scenario.securityChange]();

  const { promptResult, storageFault } = scenario;
  storage.security.showPrompt = promptResult ? async () => promptResult : waitForever;
  if (storageFault === 'slow') historyStore.listRecords = waitForever;
  if (storageFault === 'unreachable') historyStore.isReachable = false;
  if (storageFault === 'damagedRow') historyStore.rows.at(-2)?.payload.reverse();
  return storage;
}

function createScanState({ lastItem: options, scan = { status: 'idle' } }: Scenario): ScanState {
  const record = options && createScenarioRecord(options);
  const lastItem: LastItem | null = record ? { record, thumbnail: getThumbnail(record) } : null;
  if (typeof scan === 'object') return { scan, lastItem };
  if (!record) throw new Error(`a scenario with scan "${scan}" requires lastItem`);
  const isSaved = scan === 'completed';
  return {
    scan: { status: 'completed', source: record.source, record, isSaved, contentRegion: null },
    lastItem,
  };
}

/** The real history, settings and overlay controllers, with the scan held in a fixed state. */
export async function createScenarioServices(scenario: Scenario): Promise<Services> {
  const lifecycle = new FakeLifecycle();
  const overlay = new FakeOverlay(lifecycle);
  overlay.setPermission(scenario.permission ?? 'granted');
  const services = createServices({
    engine: createStubEngine(0.5),
    imageDecoder: canvasDecoder,
    shareIntake: new FakeShareIntake(),
    screenCapture: { requestSession: waitForever },
    overlay,
    lifecycle,
    storage: await prepareStorage(scenario),
  });
  Object.assign(services.scan, { store: createStore(() => createScanState(scenario)) });
  return services;
}
