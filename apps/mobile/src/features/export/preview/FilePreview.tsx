import { CSV_COLUMNS, getReportFileName, type Report } from '@cytally/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/components';
import type { ExportFormat } from '@/services/file-service';
import { useServices } from '@/services/services';
import { createThemedStyles, radii, spacing } from '@/theme';
import { CsvPreview } from './CsvPreview';
import { ReportPreview } from './ReportPreview';

interface FilePreviewProps {
  report: Report;
  format: ExportFormat;
}

/** The file's name, and its content on a sheet of paper. */
export function FilePreview({ report, format }: FilePreviewProps) {
  const styles = useThemedStyles();
  const { files } = useServices();
  const isPdf = format === 'pdf';
  return (
    <View testID="export-preview" style={styles.frame}>
      <Row style={styles.fileRow}>
        <Icon glyph={isPdf ? FileText : FileSpreadsheet} size={24} color="neutral" />
        <View style={styles.fileTexts}>
          <Text variant="caption" isStrong maxFontSizeMultiplier={1.2}>
            {getReportFileName(report, format)}
          </Text>
          <Text variant="caption" color="neutral" maxFontSizeMultiplier={1.2}>
            {isPdf
              ? `${files.getPageSetup().paperSize} size, with charts and signature line`
              : `${CSV_COLUMNS.length} columns, the main ones shown`}
          </Text>
        </View>
      </Row>
      <View style={styles.paper}>
        {isPdf ? <ReportPreview report={report} /> : <CsvPreview report={report} />}
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.inset },
  fileRow: { padding: spacing.xs, paddingBottom: spacing.md },
  fileTexts: { flex: 1 },
  paper: {
    overflow: 'hidden',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
