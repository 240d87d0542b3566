import { Notice, useAnnouncement } from '@/components';
import type { ExportFormat } from '@/services/file-service';
import type { ExportProblem } from './use-file-export';

interface ExportProblemNoticeProps {
  problem: ExportProblem;
  format: ExportFormat;
}

function getMessage(problem: ExportProblem, formatName: string): string {
  switch (problem) {
    case 'createFailed':
      return `The ${formatName} could not be created. Check that this device has free storage, then try again.`;
    case 'noViewer':
      return `No app on this device opens ${formatName} files. Share the file to save or send it.`;
    case 'openFailed':
      return `The ${formatName} could not be opened. Try again, or share it.`;
    case 'shareFailed':
      return `The ${formatName} could not be shared. Try again.`;
  }
}

export function ExportProblemNotice({ problem, format }: ExportProblemNoticeProps) {
  const message = getMessage(problem, format.toUpperCase());
  // Notice announces errors itself.
  useAnnouncement(problem === 'noViewer' ? message : null);
  return <Notice tone={problem === 'noViewer' ? 'warning' : 'error'} message={message} />;
}
