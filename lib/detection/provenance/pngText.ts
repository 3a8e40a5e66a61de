import { Unzlib } from 'fflate';

import { concatBytes, decodeLatin1 } from '@/lib/bytes';

import type { Segment } from './container';

/** The text that one file may have read, after inflation. */
const TEXT_BUDGET_BYTES = 1024 * 1024;
const MAX_CHUNK_COUNT = 64;
const MAX_KEYWORD_BYTES = 80;
/** Deflate expands at most about 1,000 times, so one step exceeds the limit by at most 256 KB. */
const INFLATE_STEP_BYTES = 256;
const MAX_VALUE_BYTES = 256 * 1024;

/** Hermes has no DecompressionStream. Returns what precedes the limit or the first error. */
function inflatePrefix(input: Uint8Array, maxOutputBytes: number): Uint8Array {
  const parts: Uint8Array[] = [];
  let outputBytes = 0;
  const stream = new Unzlib((part) => {
    parts.push(part);
    outputBytes += part.length;
  });
  try {
    for (let end = 0; end < input.length && outputBytes < maxOutputBytes;) {
      const start = end;
      end += INFLATE_STEP_BYTES;
      stream.push(input.subarray(start, end), end >= input.length);
    }
  } catch (error) {
    console.warn('PNG text chunk failed to inflate', error);
  }
  return concatBytes(parts);
}

/** `fields` is what follows the keyword of a chunk of `type`. */
function parseTextFields(type: string, fields: Uint8Array) {
  if (type === 'tEXt') return { isCompressed: false, value: fields };
  if (type === 'zTXt') return { isCompressed: true, value: fields.subarray(1) };
  // iTXt: compression flag, compression method, language tag, 0, translated keyword, 0, value.
  const valueOffset = fields.indexOf(0, fields.indexOf(0, 2) + 1) + 1;
  return { isCompressed: fields[0] === 1, value: fields.subarray(valueOffset) };
}

/** Maps each keyword to its undecoded value. A value that exceeds the budget is truncated. */
export function readPngText(segments: Segment[]): Map<string, Uint8Array> {
  const values = new Map<string, Uint8Array>();
  let remainingBytes = TEXT_BUDGET_BYTES;
  const chunks = segments.filter(({ type }) => ['tEXt', 'zTXt', 'iTXt'].includes(type));
  for (const { type, data } of chunks.slice(0, MAX_CHUNK_COUNT)) {
    const maxBytes = Math.min(remainingBytes, MAX_VALUE_BYTES);
    const keywordEnd = data.subarray(0, MAX_KEYWORD_BYTES).indexOf(0);
    if (keywordEnd < 0 || maxBytes <= 0) continue;
    const fields = data.subarray(keywordEnd + 1, keywordEnd + 1 + maxBytes);
    const { isCompressed, value } = parseTextFields(type, fields);
    const text = isCompressed ? inflatePrefix(value, maxBytes) : value;
    remainingBytes -= Math.max(fields.length, text.length);
    values.set(decodeLatin1(data, 0, keywordEnd), text);
  }
  return values;
}
