import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';

test('rejects an input that does not start at the beginning of its buffer', async () => {
  const model = await createNodeModelRuntime(1).loadModel('faceDetector');
  const data = new Uint8Array(8).subarray(4);

  const run = model.run({ pixels: { data, dimensions: [1, 1, 1, 4] } });

  await expect(run).rejects.toThrow('input pixels has byteOffset 4, not 0');
});
