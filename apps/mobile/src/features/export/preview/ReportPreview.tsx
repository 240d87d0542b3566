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
import { View } from 'react-native';
import { PreviewText } from './PreviewText';
import { ReportPreviewTable } from './ReportPreviewTable';
import { Row } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

function TextSection({ heading, paragraphs }: { heading: string; paragraphs: string[] }) {
  const styles = useThemedStyles();
  return (
    <View style={styles.lines}>
      <PreviewText isStrong color="accent">
        {heading}
      </PreviewText>
      {paragraphs.map((paragraph, index) => (
        <PreviewText key={index}>{paragraph}</PreviewText>
      ))}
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
          <Row key={label} style={styles.detail}>
            <PreviewText color="neutral" style={styles.detailLabel}>
              {label}
            </PreviewText>
            <PreviewText style={styles.detailValue}>{value}</PreviewText>
          </Row>
        ))}
        {listReportMarks(report).map((mark) => (
          <PreviewText key={mark} isStrong color="warning">
            {mark}
          </PreviewText>
        ))}
      </View>
      <Row isWrapping style={styles.figures}>
        {listReportFigures(report).map((figure) => (
          <View key={figure.label} accessible style={styles.figure}>
            <PreviewText color="neutral">{figure.label}</PreviewText>
            <PreviewText variant="body" isStrong>
              {figure.value}
            </PreviewText>
            <PreviewText color="neutral">{getFigureCaption(figure)}</PreviewText>
          </View>
        ))}
      </Row>
      <ReportPreviewTable report={report} />
      {listReportNotices(report).map((notice) => (
        <PreviewText key={notice} isStrong>
          {notice}
        </PreviewText>
      ))}
      {notes !== '' && <TextSection heading={NOTES_HEADING} paragraphs={[notes]} />}
      {insight && (
        <TextSection
          heading={INSIGHT_HEADING}
          paragraphs={[
            listInsightCaveats(insight).join(' '),
            ...listInsightSections(insight).map(
              ({ heading, items }) => `${heading}\n${items.map((item) => `• ${item}`).join('\n')}`,
            ),
          ]}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  page: { gap: spacing.md, padding: spacing.md },
  title: { paddingBottom: spacing.sm, borderBottomWidth: 2, borderColor: colors.accent },
  lines: { gap: spacing.xs },
  detail: { alignItems: 'flex-start' },
  detailLabel: { width: 76 },
  detailValue: { flex: 1 },
  figures: {
    alignItems: 'flex-start',
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  figure: { flexGrow: 1, flexBasis: '30%' },
}));
