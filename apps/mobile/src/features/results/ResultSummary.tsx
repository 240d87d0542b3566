import {
  formatPercent,
  formatRate,
  formatTwoDecimals,
  type Differential,
  type MarrowValues,
} from '@cytally/domain';
import { memo } from 'react';
import { Card } from '@/components';
import { BloodChart } from './charts/BloodChart';
import { MarrowCharts } from './charts/MarrowCharts';
import { DeferredContent } from './DeferredContent';
import { Figure, FigureRow } from './Figure';
import { ThresholdNotices } from './ThresholdNotices';

interface ResultSummaryProps {
  differential: Differential;
  /** Null in a free count. */
  target: number | null;
  onCountMore?: () => void;
}

function MarrowFigures({ marrow }: { marrow: MarrowValues }) {
  return (
    <>
      <Figure
        testID="me-ratio"
        label="M:E ratio"
        value={formatTwoDecimals(marrow.meRatio)}
        caption="ICSH"
        captionValue={{ text: formatTwoDecimals(marrow.icshMeRatio), testID: 'me-ratio-icsh' }}
      />
      <Figure
        label="Megakaryocytes"
        value={String(marrow.megakaryocyteCount)}
        caption="Not in total"
      />
    </>
  );
}

function BloodFigures({ differential }: { differential: Differential }) {
  const { neutrophilPercent, nrbc, concentrations } = differential;
  return (
    <>
      <Figure
        label="Neutrophils"
        value={formatPercent(neutrophilPercent)}
        caption={
          concentrations ? `ANC ${formatTwoDecimals(concentrations.anc)} ×10⁹/L` : 'Seg + band'
        }
      />
      <Figure label="NRBC" value={formatRate(nrbc.rate)} caption={nrbc.unit} />
    </>
  );
}

/** The key figures, the threshold notices and the charts, as siblings for a column with a gap. */
export const ResultSummary = memo(function ResultSummary({
  differential,
  target,
  onCountMore,
}: ResultSummaryProps) {
  const { marrow, rows, total, thresholdNotices } = differential;
  return (
    <>
      <Card>
        <FigureRow>
          <Figure
            testID="result-total"
            label="Cells"
            value={String(total)}
            caption={target === null ? 'Free count' : `Target ${target}`}
          />
          {marrow ? (
            <MarrowFigures marrow={marrow} />
          ) : (
            <BloodFigures differential={differential} />
          )}
        </FigureRow>
      </Card>
      <ThresholdNotices notices={thresholdNotices} onCountMore={onCountMore} />
      <DeferredContent>
        {marrow ? <MarrowCharts groups={marrow.groups} /> : <BloodChart rows={rows} />}
      </DeferredContent>
    </>
  );
});
