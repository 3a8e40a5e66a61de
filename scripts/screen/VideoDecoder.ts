import { execFile, spawn, type ChildProcessByStdio } from 'node:child_process';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { createTaskQueue } from '@/lib/createTaskQueue';
import type { Size } from '@/lib/detection/image';
import { ScanError } from '@/lib/scan/ScanError';

/** A scan reads the screen only at multiples of 50 ms, so no frame in between is converted. */
const MAX_FRAME_RATE_HZ = 20;

export interface VideoFile extends Size {
  path: string;
  frameRateHz: number;
}

interface ProbedStream extends Size {
  r_frame_rate: string;
  side_data_list?: { rotation?: number }[];
}

/** Reads the upright size and the frame rate. Rejects with a ScanError for any other file. */
export async function probeVideo(filePath: string): Promise<VideoFile> {
  // ffmpeg parses a relative path that contains a colon as a URL.
  const path = resolve(filePath);
  const options = ['-v', 'error', '-select_streams', 'v:0', '-show_streams', '-of', 'json'];
  const { stdout } = await promisify(execFile)('ffprobe', [...options, path]).catch((cause) => {
    if (cause.code === 'ENOENT') throw new Error('playing a video requires ffmpeg on PATH');
    throw new ScanError('unreadable', `${path} is neither an image nor a video`, { cause });
  });
  const stream: ProbedStream | undefined = JSON.parse(stdout).streams[0];
  if (!stream?.width) throw new ScanError('unreadable', `${path} has no video stream`);

  const [numerator, denominator] = stream.r_frame_rate.split('/').map(Number);
  const isSideways = stream.side_data_list?.some(({ rotation = 0 }) => rotation % 180 !== 0);
  return {
    path,
    width: isSideways ? stream.height : stream.width,
    height: isSideways ? stream.width : stream.height,
    frameRateHz: Math.min(MAX_FRAME_RATE_HZ, numerator / denominator || MAX_FRAME_RATE_HZ),
  };
}

/** Fills `frame` with each frame of `stream` in turn. */
async function* splitFrames(stream: Readable, frame: Uint8Array): AsyncGenerator<void> {
  let filledLength = 0;
  for await (let chunk of stream as AsyncIterable<Buffer>) {
    while (chunk.length > 0) {
      const copiedLength = chunk.copy(frame, filledLength);
      chunk = chunk.subarray(copiedLength);
      filledLength = (filledLength + copiedLength) % frame.length;
      if (filledLength === 0) yield;
    }
  }
}

/** Decodes a video forwards through ffmpeg, and holds one frame in memory. */
export class VideoDecoder {
  /** The index of the frame that was requested last. */
  frameIndex = -1;

  private readonly ffmpeg: ChildProcessByStdio<null, Readable, null>;
  private readonly frame: Uint8Array;
  private readonly frames: AsyncGenerator<void>;
  private readonly enqueueTask = createTaskQueue();
  private decodedCount = 0;

  constructor(private readonly video: VideoFile) {
    const input = [
      '-v',
      'quiet',
      '-threads',
      '1',
      '-filter_threads',
      '1',
      '-i',
      video.path,
      '-map',
      '0:v:0',
    ];
    // Rounding up selects the frame that a player shows at each timestamp, not the nearest one.
    const filters = `fps=${video.frameRateHz}:round=up,scale=${video.width}:${video.height}`;
    const output = ['-vf', filters, '-pix_fmt', 'rgba', '-threads', '1', '-f', 'rawvideo', '-'];
    this.ffmpeg = spawn('ffmpeg', [...input, ...output], { stdio: ['ignore', 'pipe', 'ignore'] });
    this.frame = new Uint8Array(4 * video.width * video.height);
    this.frames = splitFrames(this.ffmpeg.stdout, this.frame);
  }

  /** `frameIndex` must not decrease. Past the end of the video, copies its last frame. */
  copyFrame(frameIndex: number, output: Uint8Array): Promise<void> {
    this.frameIndex = frameIndex;
    return this.enqueueTask(async () => {
      while (this.decodedCount <= frameIndex && !(await this.frames.next()).done) {
        this.decodedCount++;
      }
      if (this.decodedCount === 0) {
        throw new ScanError('unreadable', `${this.video.path} has no decodable frame`);
      }
      output.set(this.frame);
    });
  }

  close(): void {
    // ffmpeg does not act on SIGTERM while it is blocked on a full pipe.
    this.ffmpeg.kill('SIGKILL');
  }
}
