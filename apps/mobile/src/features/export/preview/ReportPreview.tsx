import {
  getFigureCaption,
  getReportTitle,
  INSIGHT_HEADING,
  listInsightCaveats,
  listInsightSections,
  listReportDetails,
  listReportFigures,
  listReportMarks,
  listReportNotices,
  NOTES_HEADING,
  type Report,
} from '@cytally/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components';
import { createThemedStyles, spacing } from '@/theme';
import { PreviewText } from './PreviewText';
import { ReportPreviewTable } from './ReportPreviewTable';

function LabeledLine({ label, children }: { label: string; children: ReactNode }) {
  const styles = useThemedStyles();
  return (
    <Row accessible style={styles.line}>
      <PreviewText color="neutral" style={styles.lineLabel}>
        {label}
      </PreviewText>
      <PreviewText style={styles.lineValue}>{children}</PreviewText>
    </Row>
  );
}

function TextSection({ heading, children }: { heading: string; children: ReactNode }) {
  const styles = useThemedStyles();
  return (
    <View style={styles.lines}>
      <PreviewText isStrong color="accent">
        {heading}
      </PreviewText>
      {children}
    </View>
  );
}

/** The PDF's content in its order, set at a size that is legible on a phone. */
export function ReportPreview({ report }: { report: Report }) {
  const styles = useThemedStyles();
  const { notes, insight } = report;
  return (
    <View style={styles.page}>
      <View style={styles.title}>
        <PreviewText role="heading" variant="heading">
          {getReportTitle(report)}
        </PreviewText>
      </View>
      <View style={styles.lines}>
        <PreviewText variant="body" isStrong>
          {report.label}
        </PreviewText>
        {listReportDetails(report).map(({ label, value }) => (
          <LabeledLine key={label} label={label}>
            {value}
          </LabeledLine>
        ))}
        {listReportMarks(report).map((mark) => (
          <PreviewText key={mark} isStrong color="warning">
            {mark}
          </PreviewText>
        ))}
      </View>
      <View style={styles.figures}>
        {listReportFigures(report).map((figure) => (
          <LabeledLine key={figure.label} label={figure.label}>
            <PreviewText isStrong>{figure.value}</PreviewText>
            <PreviewText color="neutral">{`  ${getFigureCaption(figure)}`}</PreviewText>
          </LabeledLine>
        ))}
      </View>
      <ReportPreviewTable report={report} />
      {listReportNotices(report).map((notice) => (
        <PreviewText key={notice} isStrong>
          {notice}
        </PreviewText>
      ))}
      {notes !== '' && (
        <TextSection heading={NOTES_HEADING}>
          <PreviewText>{notes}</PreviewText>
        </TextSection>
      )}
      {insight && (
        <TextSection heading={INSIGHT_HEADING}>
          <PreviewText color="neutral">{listInsightCaveats(insight).join(' ')}</PreviewText>
          {listInsightSections(insight).map(({ heading, items }) => (
            <View key={heading}>
              <PreviewText isStrong>{heading}</PreviewText>
              <PreviewText>{items.map((item) => `• ${item}`).join('\n')}</PreviewText>
            </View>
          ))}
        </TextSection>
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  page: { gap: spacing.md, padding: spacing.md },
  title: { paddingBottom: spacing.sm, borderBottomWidth: 2, borderColor: colors.accent },
  lines: { gap: spacing.xs },
  line: { alignItems: 'flex-start' },
  lineLabel: { width: 112 },
  lineValue: { flex: 1 },
  figures: {
    gap: spacing.xs,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
