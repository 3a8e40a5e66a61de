import { isSameDay } from 'date-fns/isSameDay';

import type { HistoryEntry } from '@/lib/history/HistoryController';

import { formatDay } from './dateText';

export interface HistorySection {
  title: string;
  data: HistoryEntry[];
}

/** Groups `entries`, which are sorted by date, by local calendar day. */
export function groupEntriesByDay(entries: HistoryEntry[], now: Date): HistorySection[] {
  const sections: HistorySection[] = [];
  for (const entry of entries) {
    const section = sections.at(-1);
    if (section && isSameDay(section.data[0].createdAt, entry.createdAt)) section.data.push(entry);
    else sections.push({ title: formatDay(entry.createdAt, now), data: [entry] });
  }
  return sections;
}
