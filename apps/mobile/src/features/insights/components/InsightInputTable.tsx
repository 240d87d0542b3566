import {
  CELL_TYPES,
  formatRate,
  formatTwoDecimals,
  MARROW_GROUP_LABELS,
  NRBC_UNITS,
  SPECIMEN_LABELS,
  type InsightInput,
  type Proportion,
} from '@cytally/domain';
import { Card } from '@/components';
import {
  describeProportion,
  ProportionHeader,
  ProportionValues,
  TableRow,
  TableText,
} from '@/features/results/table/TableRow';

function ProportionRow({ label, proportion }: { label: string; proportion: Proportion }) {
  return (
    <TableRow
      aria-label={describeProportion(label, proportion)}
      name={<TableText>{label}</TableText>}
    >
      <ProportionValues {...proportion} />
    </TableRow>
  );
}

function ValueRow({ label, value }: { label: string; value: string | number }) {
  return (
    <TableRow name={<TableText>{label}</TableText>}>
      <TableText isStrong isNumeric>
        {value}
      </TableText>
    </TableRow>
  );
}

/** Every field of the model's input, and nothing else. */
export function InsightInputTable({ input }: { input: InsightInput }) {
  const { mode, total, cells, nrbc, marrow } = input;
  return (
    <Card isFlush testID="insight-input">
      <ProportionHeader title={SPECIMEN_LABELS[mode]} />
      {cells.map((cell) => (
        <ProportionRow
          key={cell.cellCode}
          label={CELL_TYPES[cell.cellCode].label}
          proportion={cell}
        />
      ))}
      {marrow?.groups.map((group) => (
        <ProportionRow
          key={group.group}
          label={`${MARROW_GROUP_LABELS[group.group]} subtotal`}
          proportion={group}
        />
      ))}
      <ValueRow label="Total" value={total} />
      <ValueRow
        label="NRBC"
        value={`${nrbc.count} counted · ${formatRate(nrbc.rate)} ${NRBC_UNITS[mode]}`}
      />
      {marrow && (
        <>
          <ValueRow label="M:E ratio" value={formatTwoDecimals(marrow.meRatio)} />
          <ValueRow label="M:E ratio (ICSH)" value={formatTwoDecimals(marrow.icshMeRatio)} />
          <ValueRow label="Megakaryocytes" value={marrow.megakaryocyteCount} />
        </>
      )}
    </Card>
  );
}
