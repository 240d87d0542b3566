import { getDifferential, getDraftWbc, type CellCounts, type Draft } from '@cytally/domain';
import { useWatch } from 'react-hook-form';
import type { CaseForm } from './form/use-case-form';
import { WbcField } from './form/WbcField';
import { ResultTable } from './ResultTable';

interface EditableResultTableProps {
  form: CaseForm;
  draft: Draft;
  counts: CellCounts;
}

/** The blood table with the WBC field. It re-renders only when the usable WBC changes. */
export function EditableResultTable({ form, draft, counts }: EditableResultTableProps) {
  const wbc = useWatch({
    control: form.control,
    compute: (values) => getDraftWbc({ ...draft, ...values }),
  });
  return (
    <ResultTable
      differential={getDifferential({ panel: draft.panel, counts, wbc })}
      target={draft.target}
      wbcField={<WbcField form={form} nrbcCount={counts.nrbc ?? 0} />}
    />
  );
}
