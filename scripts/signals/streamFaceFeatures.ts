/**
 * Computes the face heads' features with the app's own code, for training/swaps/fit_heads.py.
 * Each record on stdin is the face's centre x, centre y, side and angle as float32, then the RGBA
 * bytes of its view. Each line on stdout is a JSON object with one feature vector per signal.
 */
import { CLASSICAL_SIGNAL_KEYS } from '@/lib/detection/signalScore';
import { cutFaceTiles, measureFaceFeatures } from '@/lib/detection/swap/faceFeatures';
import { FACE_VIEW_SIDE } from '@/lib/detection/swap/faceView';

const HEADER_BYTE_LENGTH = 16;
const RECORD_BYTE_LENGTH = HEADER_BYTE_LENGTH + 4 * FACE_VIEW_SIDE ** 2;

function printFeatures(record: Buffer): void {
  const [x, y, side, angleRadians] = [0, 4, 8, 12].map((offset) => record.readFloatLE(offset));
  const data = record.subarray(HEADER_BYTE_LENGTH);
  const tiles = cutFaceTiles({
    pixels: { width: FACE_VIEW_SIDE, height: FACE_VIEW_SIDE, data },
    face: { centre: { x, y }, side, angleRadians },
  });
  const entries = CLASSICAL_SIGNAL_KEYS.map((key) => [key, measureFaceFeatures(key, tiles)]);
  console.log(JSON.stringify(Object.fromEntries(entries)));
}

process.stdin.on('readable', () => {
  let record: Buffer | null;
  while ((record = process.stdin.read(RECORD_BYTE_LENGTH))) printFeatures(record);
});
