import dayjs from 'dayjs';
import { getShortCaseId } from '../cases/case-label';
import { SPECIMEN_LABELS, type Panel } from '../catalog/panels';
import { METHOD_NOTES } from '../statistics/method-notes';
import { formatThresholdNotice } from '../statistics/thresholds';
import type { Report, ReportInsight, ReportValue } from './report';

export const NOTES_HEADING = 'Morphology notes';
export const INSIGHT_HEADING = 'AI insight';

const PANEL_NAMES: Record<Panel, string> = { std6: '6-cell', ext12: '12-cell', marrow: 'Marrow' };

const VALUE_METHOD_NOTES: Partial<Record<ReportValue['code'], string>> = {
  me_ratio: METHOD_NOTES.meRatio,
  me_ratio_icsh: METHOD_NOTES.icshMeRatio,
  corrected_wbc: METHOD_NOTES.correctedWbc,
  anc: METHOD_NOTES.concentration,
};

interface ReportDetail {
  label: string;
  value: string;
}

interface ReportFigure extends ReportDetail {
  /** Either may be empty. */
  unit: string;
  remark: string;
}

/** In the device's time zone, such as "8 Jan 2027, 10:30 UTC+01:00". */
function formatReportDate(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm [UTC]Z');
}

export function getReportTitle({ differential }: Report): string {
  return `${SPECIMEN_LABELS[differential.mode]} differential`;
}

export function listReportDetails(report: Report): ReportDetail[] {
  const { mode, panel } = report.differential;
  const details = [
    { label: 'Case ID', value: getShortCaseId(report.id) },
    { label: 'Specimen', value: SPECIMEN_LABELS[mode] },
    { label: 'Source', value: report.specimenSource },
    { label: 'Panel', value: mode === 'blood' ? PANEL_NAMES[panel] : '' },
    { label: 'Completed', value: formatReportDate(report.completedAt) },
  ];
  return details.filter((detail) => detail.value !== '');
}

/** What a reader must know about this version of the case. */
export function listReportMarks({ amendedAt, conflictOf }: Report): string[] {
  const marks: string[] = [];
  if (amendedAt !== null) marks.push(`Amended ${formatReportDate(amendedAt)}`);
  if (conflictOf !== null) marks.push(`Conflict copy of case ${getShortCaseId(conflictOf)}`);
  return marks;
}

export function listReportFigures({ differential, target, values }: Report): ReportFigure[] {
  const totalFigure = {
    label: 'Cells counted',
    value: String(differential.total),
    unit: '',
    remark: target === null ? 'free count' : `target ${target}`,
  };
  const valueFigures = values.map(({ code, label, value, unit, count }) => {
    if (code === 'megakaryocyte') return { label, value, unit, remark: 'outside the total' };
    return { label, value, unit, remark: count ? `${count} counted` : '' };
  });
  return [totalFigure, ...valueFigures];
}

export function getFigureCaption({ unit, remark }: ReportFigure): string {
  return [unit, remark].filter(Boolean).join(', ');
}

export function listReportNotices({ differential }: Report): string[] {
  const notices = differential.thresholdNotices.map(formatThresholdNotice);
  if (differential.wbc && !differential.concentrations) {
    notices.push('No absolute counts: it is not recorded whether the WBC includes NRBC.');
  }
  return notices;
}

/** The definitions of the M:E ratios and the concentrations that the report holds. */
export function listValueDefinitions({ values }: Report): string[] {
  return values.flatMap(({ code }) => VALUE_METHOD_NOTES[code] ?? []);
}

export function listMethodNotes(report: Report): string[] {
  const nrbcNote = report.differential.marrow ? METHOD_NOTES.marrowNrbc : METHOD_NOTES.bloodNrbc;
  const intervalNote = `${METHOD_NOTES.interval} It is drawn as whiskers.`;
  return [METHOD_NOTES.percent, intervalNote, nrbcNote, ...listValueDefinitions(report)];
}

/** The sentences that precede an insight in every format. */
export function listInsightCaveats(insight: ReportInsight): string[] {
  return [
    insight.disclaimer,
    ...(insight.isBasedOnEarlierCount ? ['Based on an earlier count of this case.'] : []),
    `Generated ${formatReportDate(insight.createdAt)} by ${insight.model}.`,
  ];
}

export function listInsightSections({ summary, interpretations, followUps }: ReportInsight) {
  return [
    { code: 'summary', heading: 'Summary', items: [summary] },
    { code: 'interpretation', heading: 'Possible interpretations', items: interpretations },
    { code: 'follow_up', heading: 'Follow-up considerations', items: followUps },
  ];
}
