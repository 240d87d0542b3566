import { useEffect, useRef, useState } from 'react';
import type { ExportedFile, ShareAnchor } from '@/services/file-service';
import { useServices } from '@/services/services';

export type ExportAction = 'open' | 'share';
export type ExportProblem = 'createFailed' | 'openFailed' | 'shareFailed' | 'noViewer';

export type ExportStatus =
  | { type: 'idle' }
  | { type: 'preparing' | 'presenting'; action: ExportAction }
  | { type: 'failed'; problem: ExportProblem };

/** `signal` is aborted by `resetExport` and when the component unmounts. */
type CreateFile = (signal: AbortSignal) => Promise<ExportedFile>;

const IDLE: ExportStatus = { type: 'idle' };

/** Creates a file, then opens or shares it. One export runs at a time. */
export function useFileExport(createFile: CreateFile) {
  const { files } = useServices();
  const [status, setStatus] = useState(IDLE);
  const activeExport = useRef<AbortController | null>(null);

  useEffect(() => () => activeExport.current?.abort(), []);

  async function presentFile(file: ExportedFile, action: ExportAction, anchor?: ShareAnchor) {
    setStatus({ type: 'presenting', action });
    try {
      if (action === 'open') return (await files.openFile(file)) === 'opened' ? null : 'noViewer';
      await files.shareFile(file, anchor);
      return null;
    } catch {
      return action === 'open' ? 'openFailed' : 'shareFailed';
    }
  }

  /** Resolves to true when the viewer or the share sheet was shown. */
  async function startExport(action: ExportAction, anchor?: ShareAnchor): Promise<boolean> {
    if (activeExport.current) return false;
    activeExport.current = new AbortController();
    const { signal } = activeExport.current;

    setStatus({ type: 'preparing', action });
    const file = await createFile(signal).catch(() => null);
    if (signal.aborted) {
      activeExport.current = null;
      setStatus(IDLE);
      return false;
    }
    const problem = file ? await presentFile(file, action, anchor) : 'createFailed';

    activeExport.current = null;
    setStatus(problem ? { type: 'failed', problem } : IDLE);
    return problem === null;
  }

  /**
   * Cancels the active export and clears a problem. The status stays `preparing` until `createFile`
   * settles, so that the canceled file cannot overwrite that of the next export.
   */
  function resetExport() {
    activeExport.current?.abort();
    if (status.type === 'failed') setStatus(IDLE);
  }

  return { status, startExport, resetExport };
}
