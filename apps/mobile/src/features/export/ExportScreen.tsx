import { buildReport, type SavedCase } from '@cytally/domain';
import { useState } from 'react';
import { Columns, ListGroup, Screen, SegmentedControl, type Segment } from '@/components';
import { CaseRoute } from '@/features/routing/CaseRoute';
import type { ExportFormat } from '@/services/file-service';
import { useServices } from '@/services/services';
import { CopyTextButton } from './CopyTextButton';
import { createReportFile } from './create-export-file';
import { ExportActions } from './ExportActions';
import { InsightToggle } from './InsightToggle';
import { NotesToggle } from './NotesToggle';
import { FilePreview } from './preview/FilePreview';
import { useFileExport } from './use-file-export';
import { useReportInsight } from './use-report-insight';

const TITLE = 'Export';

const FORMAT_SEGMENTS: Segment<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF report', testID: 'format-pdf' },
  { value: 'csv', label: 'CSV table', testID: 'format-csv' },
];

function CaseExport({ savedCase }: { savedCase: SavedCase }) {
  const { files } = useServices();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [includesNotes, setIncludesNotes] = useState(true);
  // Model output enters a filed report only when the user asks for it.
  const [includesInsight, setIncludesInsight] = useState(false);
  const insight = useReportInsight(savedCase);
  const report = buildReport(savedCase, {
    includesNotes,
    insight: includesInsight ? insight : null,
  });
  const { status, startExport, resetExport } = useFileExport(() =>
    createReportFile(files, report, format),
  );

  /** Resets the export too, so that the shared file never differs from the options on screen. */
  function changeOption<Value>(setOption: (value: Value) => void, value: Value) {
    resetExport();
    setOption(value);
  }

  const options = (
    <>
      <SegmentedControl
        label="File format"
        segments={FORMAT_SEGMENTS}
        value={format}
        onChange={(value) => changeOption(setFormat, value)}
      />
      <ListGroup>
        <NotesToggle
          hasNotes={savedCase.notes !== ''}
          isOn={includesNotes}
          onToggle={(isOn) => changeOption(setIncludesNotes, isOn)}
        />
        <InsightToggle
          insight={insight}
          isOn={includesInsight}
          onToggle={(isOn) => changeOption(setIncludesInsight, isOn)}
        />
      </ListGroup>
    </>
  );

  return (
    <Screen
      isWide
      header={{ title: TITLE, actions: <CopyTextButton report={report} /> }}
      footer={<ExportActions format={format} status={status} onExport={startExport} />}
    >
      <Columns first={options} second={<FilePreview report={report} format={format} />} />
    </Screen>
  );
}

export function ExportScreen() {
  return (
    <CaseRoute title={TITLE}>{({ savedCase }) => <CaseExport savedCase={savedCase} />}</CaseRoute>
  );
}
