import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMemoryBacking } from '@/dev/fakes/storage/backing';
import { browserCipher } from '@/dev/fakes/storage/browserCipher';
import { createFakeStorage } from '@/dev/fakes/storage/createFakeStorage';
import { nodeCipher } from '@/scripts/node/nodeCipher';
import { openNodeDatabase, type NodeDatabase } from '@/scripts/node/openNodeDatabase';
import { createSampleRecord, createSampleRecords } from '@/test/support/createSampleRecord';
import { launchStorage } from '@/test/support/launchStorage';

import { createSqlHistoryStore, DATABASE_NAME } from '@/lib/storage/createSqlHistoryStore';
import { PAGE_SIZE } from '../HistoryPager';
import format1 from './fixtures/format1.json';

const RECORDS = createSampleRecords(3);

let directory: string;
let database: NodeDatabase;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  directory = mkdtempSync(join(tmpdir(), 'askance-sqlite-'));
});

afterEach(() => {
  jest.restoreAllMocks();
  database.close();
  rmSync(directory, { recursive: true });
});

function openStorage(cipher = nodeCipher, backing = createMemoryBacking()) {
  database = openNodeDatabase(join(directory, DATABASE_NAME));
  return createFakeStorage(
    createSqlHistoryStore(async () => database),
    cipher,
    { backing },
  );
}

async function launchWithRecords(records = RECORDS) {
  const storage = openStorage();
  const session = await launchStorage(storage);
  await session.saveRecords(records);
  return { storage, ...session };
}

/** The database and any journal beside it. */
function readAllFiles(): Buffer {
  return Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name))));
}

describe('the database file', () => {
  it('contains no verdict, score or setting in plain text', async () => {
    const { history, settings } = await launchWithRecords();
    await settings.update({ defaultDepth: 'QUICK' });
    await history.setRetention(100);

    const text = readAllFiles().toString('latin1');

    expect(text).toContain(RECORDS[0].id);
    expect(text).not.toMatch(
      /LEANS_AI|verdict|confidence|0\.6137|synthetic|primaryClassifier|ComfyUI|STANDARD|QUICK|retention|biometricLock/,
    );
  });

  it.each(['deleteRecord', 'clearAll'] as const)('keeps no trace after %s', async (method) => {
    const { storage, history } = await launchWithRecords();
    const [{ id, createdAt, payload }] = await storage.historyStore.listRecords(1, null);
    const traces = [id, createdAt, Buffer.from(payload.slice(100, 132))];
    const findTraces = () => traces.filter((trace) => readAllFiles().includes(trace));
    expect(findTraces()).toEqual(traces);

    await history[method](id);

    expect(findTraces()).toEqual([]);
  });
});

describe('a modified row', () => {
  it.each([
    ['a truncated payload', 'payload = substr(payload, 1, 60)'],
    ['an empty payload', "payload = x''"],
    ['a text payload', "payload = 'text'"],
    ['the payload of another row', "payload = (SELECT payload FROM records WHERE id = 'record-0')"],
    ['another id', "id = 'record-9'"],
    ['another date', "createdAt = '2026-01-01T00:01:30.000Z'"],
    ['an invalid date', "createdAt = '2026-01-01T00:01:xx'"],
  ])('with %s is unreadable while the others open', async (_description, assignment) => {
    const { storage } = await launchWithRecords();
    await database.execAsync(`UPDATE records SET ${assignment} WHERE id = 'record-1'`);

    const { history, getRecords } = await launchStorage(storage);

    expect(getRecords()).toEqual([RECORDS[0], null, RECORDS[2]]);
    expect(Date.parse(history.store.getState().entries[1].createdAt)).not.toBeNaN();
  });

  it.each([
    ['key header', 0],
    ['ephemeral key', 20],
    ['format', 44],
    ['nonce', 50],
    ['ciphertext', 200],
    ['tag', -1],
  ])('with one bit flipped in its %s is unreadable', async (_field, offset) => {
    const { storage } = await launchWithRecords();
    const [, { id, payload }] = await storage.historyStore.listRecords(2, null);
    payload[offset < 0 ? payload.length + offset : offset] ^= 1;
    await database.runAsync('UPDATE records SET payload = ? WHERE id = ?', [payload, id]);

    const { getRecords } = await launchStorage(storage);

    expect(getRecords()).toEqual([RECORDS[0], null, RECORDS[2]]);
  });
});

describe('the SQL', () => {
  it('pages through records that share a timestamp', async () => {
    const { createdAt } = RECORDS[0];
    const records = createSampleRecords(PAGE_SIZE + 5).map((record) => ({ ...record, createdAt }));
    const { history, getRecords } = await launchWithRecords(records);

    await history.loadNextPage();

    expect(getRecords()).toHaveLength(records.length);
    expect(getRecords()).toEqual(expect.arrayContaining(records));
  });

  it('reads each page through the index, without sorting', async () => {
    const { historyStore } = openStorage();
    const getAllAsync = jest.spyOn(database, 'getAllAsync');
    await historyStore.listRecords(PAGE_SIZE, null);
    await historyStore.listRecords(PAGE_SIZE, RECORDS[0]);

    const plans = [];
    for (const [source, parameters] of [...getAllAsync.mock.calls]) {
      plans.push(await database.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, parameters));
    }

    expect(plans).toMatchObject([
      [{ detail: expect.stringMatching(/^SCAN .* INDEX recordsByCreatedAt/) }],
      [{ detail: expect.stringMatching(/^SEARCH .* INDEX recordsByCreatedAt/) }],
    ]);
  });

  it('keeps the last inserted record when the clock was set back', async () => {
    const backdatedRecord = createSampleRecord(-1);
    const { storage, history, getRecords } = await launchWithRecords([...RECORDS, backdatedRecord]);

    await storage.historyStore.trimRecords(5);
    await storage.historyStore.trimRecords(2);
    await history.load();

    expect(getRecords()).toEqual([backdatedRecord, RECORDS[2]]);
  });

  it('opens the database again after a failed open', async () => {
    database = openNodeDatabase(':memory:');
    const openDatabase = jest.fn(async () => database).mockRejectedValueOnce(new Error('locked'));
    const historyStore = createSqlHistoryStore(openDatabase);

    await expect(historyStore.countRecords()).rejects.toThrow('locked');
    await expect(historyStore.countRecords()).resolves.toBe(0);
  });
});

// Never regenerate this fixture: it stands for the files on users' phones.
describe.each([
  ['node:crypto', nodeCipher],
  ['the browser cipher', browserCipher],
])('storage format 1 with %s', (_name, cipher) => {
  async function openFixture() {
    copyFileSync(join(__dirname, 'fixtures/format1.db'), join(directory, DATABASE_NAME));
    const storage = openStorage(cipher);
    for (const [name, value] of Object.entries(format1.secrets)) {
      await storage.secretStore.setItemAsync(name, value);
    }
    return storage;
  }

  it('opens the records and the settings', async () => {
    const { settings, getRecords } = await launchStorage(await openFixture());

    expect(getRecords()).toMatchObject(format1.records);
    expect(settings.store.getState()).toMatchObject({
      status: 'ready',
      settings: format1.settings,
    });
  });

  it('accepts a new record that node:crypto opens', async () => {
    const storage = await openFixture();
    const record = createSampleRecord(10);
    await (await launchStorage(storage)).saveRecords([record]);

    const { getRecords } = await launchStorage({ ...storage, cipher: nodeCipher });

    expect(getRecords()).toMatchObject([...format1.records, record]);
  });
});
