import { FakeCaptureSession } from '@/dev/fakes/FakeCaptureSession';
import { SharpImage } from '@/scripts/node/sharpImage';
import { drawScene, encodePng, POST_SLOT, renderPost } from '@/test/support/mockScreens';

import { createCaptureRequest } from '../analyseScreen';
import { PictureReader } from '../screen/PictureReader';

describe('PictureReader', () => {
  it('ends the video samples at the last frame before a scroll', async () => {
    const scene = await encodePng(drawScene(1));
    const post = await renderPost(scene);
    const scrolledPost = await renderPost(scene, { slot: { ...POST_SLOT, y: 700 } });
    const request = { ...createCaptureRequest('DEEP'), frameCount: 4, movesAppToBackground: false };
    const getImage = async (timestampMs: number) =>
      new SharpImage(timestampMs < 600 ? post : scrolledPost);
    const session = new FakeCaptureSession(request, { getImage }, jest.fn());
    const reader = new PictureReader(session, new AbortController().signal, jest.fn());
    const sampler = reader.createSampler();

    await reader.readPicture();
    sampler.setSampleRegion(POST_SLOT, { width: 32, height: 32 });
    await reader.readPicture();
    const timestampsMs: number[] = [];
    for await (const { timestampMs } of sampler.samples) timestampsMs.push(timestampMs);

    expect(timestampsMs).toEqual([300, 350, 400, 450, 500, 550]);
  });
});
