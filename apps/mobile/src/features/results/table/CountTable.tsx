import {
  CELL_TYPES,
  formatPercent,
  formatProgress,
  formatRate,
  MARROW_GROUP_LABELS,
  type Differential,
  type DifferentialGroup,
  type DifferentialRow,
} from '@cytally/domain';
import { Card, GroupLabel, Row } from '@/components';
import {
  CellName,
  describeProportion,
  MAX_TABLE_SCALE,
  ProportionHeader,
  ProportionValues,
  TableRow,
  TableText,
} from './TableRow';

interface CountTableProps {
  differential: Differential;
  target: number | null;
}

function CellRow({ row, detail }: { row: DifferentialRow; detail?: string }) {
  const { label } = CELL_TYPES[row.cellCode];
  const description = describeProportion(label, row);
  return (
    <TableRow
      testID={`result-row-${row.cellCode}`}
      aria-label={detail ? `${description}, ${detail}` : description}
      name={<CellName cellCode={row.cellCode} label={label} detail={detail} />}
    >
      <ProportionValues {...row} />
    </TableRow>
  );
}

function GroupRows({ group }: { group: DifferentialGroup }) {
  const label = MARROW_GROUP_LABELS[group.group];
  const hasShares = group.group !== 'other';
  return (
    <>
      <TableRow
        variant="subtotal"
        testID={`result-group-${group.group}`}
        aria-label={describeProportion(`${label} subtotal`, group)}
        name={
          <GroupLabel group={group.group} variant="detail" maxFontSizeMultiplier={MAX_TABLE_SCALE}>
            {label}
          </GroupLabel>
        }
      >
        <ProportionValues {...group} />
      </TableRow>
      {group.rows.map((row) => (
        <CellRow
          key={row.cellCode}
          row={row}
          detail={
            hasShares && row.count > 0 ? `${formatPercent(row.groupPercent)} of series` : undefined
          }
        />
      ))}
    </>
  );
}

function NrbcRow({ differential: { nrbc, marrow } }: Pick<CountTableProps, 'differential'>) {
  const detail = marrow ? 'Erythroid series' : `${nrbc.count} seen, not in total`;
  return (
    <TableRow
      testID="result-row-nrbc"
      name={<CellName cellCode="nrbc" label={CELL_TYPES.nrbc.label} detail={detail} />}
    >
      <Row gap="xs">
        <TableText testID="nrbc-rate" isStrong isNumeric>
          {formatRate(nrbc.rate)}
        </TableText>
        <TableText color="neutral">{nrbc.unit}</TableText>
      </Row>
    </TableRow>
  );
}

export function CountTable({ differential, target }: CountTableProps) {
  const { marrow, rows, total } = differential;
  return (
    <Card isFlush>
      <ProportionHeader title="Cell" />
      {marrow
        ? marrow.groups.map((group) => <GroupRows key={group.group} group={group} />)
        : rows.map((row) => <CellRow key={row.cellCode} row={row} />)}
      <TableRow
        variant="subtotal"
        hasSingleValue
        name={
          <TableText variant="detail" isStrong>
            Total
          </TableText>
        }
      >
        <TableText isStrong isNumeric>
          {formatProgress(total, target)}
        </TableText>
      </TableRow>
      <NrbcRow differential={differential} />
      {marrow && (
        <TableRow
          testID="result-row-megakaryocyte"
          name={
            <CellName
              cellCode="megakaryocyte"
              label={CELL_TYPES.megakaryocyte.label}
              detail="Not in total"
            />
          }
        >
          <Row gap="xs">
            <TableText isStrong isNumeric>
              {marrow.megakaryocyteCount}
            </TableText>
            <TableText color="neutral">seen</TableText>
          </Row>
        </TableRow>
      )}
    </Card>
  );
}
