import type { ConditionReport, Estimate } from '@/lib/detection/evaluationReport';
import { SIGNAL_KEYS } from '@/lib/detection/signalScore';
import { SCORED_VERDICTS } from '@/lib/detection/verdict';

import type { MovedVerdicts } from './movedVerdicts';

type Reports = [condition: string, report: ConditionReport][];

function formatTable(header: string[], rows: string[][]): string {
  return [header, header.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function formatShare({ value, low, high }: Estimate): string {
  const [valueText, lowText, highText] = [value, low, high].map((share) =>
    (100 * share).toFixed(1),
  );
  return `${valueText}% (${lowText}–${highText})`;
}

function formatAuc({ value, low, high }: Estimate): string {
  return `${value.toFixed(3)} (${low.toFixed(2)}–${high.toFixed(2)})`;
}

const SUMMARY_ROWS: Record<string, (report: ConditionReport) => string> = {
  'Scored files (sources)': (report) => `${report.itemCount} (${report.sourceCount})`,
  'Files without a score': (report) => `${report.unscoredCount}`,
  AUC: (report) => formatAuc(report.auc),
  'Balanced accuracy at 0.5': (report) => formatShare(report.balancedAccuracy),
  'Real called AI GENERATED': (report) => formatShare(report.realCalledAiGenerated),
  'AI called ORGANIC': (report) => formatShare(report.aiCalledOrganic),
  UNCLEAR: (report) => formatShare(report.unclearShare),
  'Full verdict': (report) => formatShare(report.fullVerdictShare),
};

function formatVerdicts(reports: Reports): string {
  const rows = reports.flatMap(([condition, { verdictCounts }]) =>
    Object.entries(verdictCounts).map(([label, counts]) => [
      `${condition}, ${label}`,
      ...SCORED_VERDICTS.map((verdict) => `${counts[verdict]}`),
    ]),
  );
  return formatTable(['Files', ...SCORED_VERDICTS], rows);
}

function getSignalRows(reports: Reports): string[][] {
  return SIGNAL_KEYS.filter((key) => reports.some(([, { signals }]) => signals[key])).map((key) => [
    key,
    ...reports.map(([, { signals }]) => {
      const separation = signals[key];
      return separation
        ? `${formatAuc(separation.auc)}, ${formatShare(separation.balancedAccuracy)}`
        : '';
    }),
  ]);
}

function getGroupRows(
  reports: Reports,
  field: 'sources' | 'generators' | 'contentKinds',
): string[][] {
  const rows = new Map<string, string[]>();
  reports.forEach(([, report], columnIndex) => {
    for (const { name, label, accuracy, itemCount } of report[field]) {
      const title = `${name} (${label})`;
      const cells = rows.get(title) ?? reports.map(() => '');
      cells[columnIndex] = `${Math.round(100 * accuracy)}% of ${itemCount}`;
      rows.set(title, cells);
    }
  });
  return [...rows].map(([title, cells]) => [title, ...cells]);
}

/** Formats the reports as Markdown, with one column per condition. */
export function formatReport(conditions: Record<string, ConditionReport>): string {
  const reports = Object.entries(conditions);
  const names = Object.keys(conditions);
  const summaryRows = Object.entries(SUMMARY_ROWS).map(([title, formatCell]) => [
    title,
    ...reports.map(([, report]) => formatCell(report)),
  ]);
  const sections = {
    'Fused score': formatTable(['Metric (95% interval)', ...names], summaryRows),
    Verdicts: formatVerdicts(reports),
    'Signals: AUC, balanced accuracy': formatTable(['Signal', ...names], getSignalRows(reports)),
    'Accuracy by content kind': formatTable(
      ['Content', ...names],
      getGroupRows(reports, 'contentKinds'),
    ),
    'Accuracy by generator': formatTable(
      ['Generator', ...names],
      getGroupRows(reports, 'generators'),
    ),
    'Accuracy by source': formatTable(['Source', ...names], getGroupRows(reports, 'sources')),
  };
  return Object.entries(sections)
    .map(([title, table]) => `## ${title}\n\n${table}\n`)
    .join('\n');
}

/** Formats the counts as a Markdown section, with one row per condition. */
export function formatMovedVerdicts(counts: [condition: string, MovedVerdicts][]): string {
  const rows = counts.map(([condition, { movedCount, realCount }]) => [
    condition,
    `${movedCount} of ${realCount}`,
  ]);
  const table = formatTable(['Condition', 'Real files'], rows);
  return `## Moved to AI GENERATED from original\n\n${table}\n`;
}
