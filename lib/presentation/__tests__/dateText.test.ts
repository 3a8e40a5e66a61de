import { formatAge } from '../dateText';
import { groupEntriesByDay } from '../historySections';

const NOW = new Date(2026, 5, 11, 0, 30);

function createEntry(date: Date) {
  return { id: date.toISOString(), createdAt: date.toISOString(), record: null };
}

test('groups entries by local calendar day', () => {
  const dates = [
    new Date(2026, 5, 11, 0, 1),
    new Date(2026, 5, 10, 23, 59),
    new Date(2026, 5, 10, 0, 0),
    new Date(2026, 5, 1),
    new Date(2025, 5, 1),
  ];

  const sections = groupEntriesByDay(dates.map(createEntry), NOW);

  expect(sections.map(({ title, data }) => [title, data.length])).toEqual([
    ['Today', 1],
    ['Yesterday', 2],
    ['Mon 1 Jun', 1],
    ['1 Jun 2025', 1],
  ]);
});

test.each([
  [-0.3, /^just now$/],
  [59, /^59 min ago$/],
  [60, /^Yesterday, /],
  [-90, /^Today, /],
])('formats an age of %d minutes as %s', (ageMinutes, expectedText) => {
  const isoDate = new Date(NOW.getTime() - ageMinutes * 60_000).toISOString();

  expect(formatAge(isoDate, NOW)).toMatch(expectedText);
});
