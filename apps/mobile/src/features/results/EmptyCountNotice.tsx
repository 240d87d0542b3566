import { Notice } from '@/components';

export function EmptyCountNotice() {
  return (
    <Notice
      tone="warning"
      message="Count at least one cell before saving. NRBC and megakaryocytes are not in the total."
    />
  );
}
