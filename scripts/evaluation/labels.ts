import fs from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const labelRowSchema = z.object({
  path: z.string(),
  label: z.enum(['real', 'ai']),
  source: z.string().optional(),
  generator: z.string().default('unknown'),
  content: z.string().default('unknown'),
});

export type LabelledFile = Required<z.infer<typeof labelRowSchema>>;

/** Reads a labels CSV. Paths are relative to it, and a row without a source is its own source. */
export function readLabels(csvPath: string): LabelledFile[] {
  const rows = parse(fs.readFileSync(csvPath), { columns: true, bom: true, skipEmptyLines: true });
  return rows.map((row, index) => {
    const { data, error } = labelRowSchema.safeParse(row);
    if (error) throw new Error(`${csvPath}, row ${index + 1}:\n${z.prettifyError(error)}`);
    const filePath = path.resolve(path.dirname(csvPath), data.path);
    return { ...data, path: filePath, source: data.source || data.path };
  });
}

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }
  return groups;
}

/** Keeps at most `limit` evenly spaced files of each source. */
export function limitPerSource(files: LabelledFile[], limit = Infinity): LabelledFile[] {
  return [...groupBy(files, (file) => file.source).values()].flatMap((group) => {
    const count = Math.min(limit, group.length);
    return Array.from(
      { length: count },
      (_, index) => group[Math.floor((index * group.length) / count)],
    );
  });
}
