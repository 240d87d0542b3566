import {
  formatPercent,
  getGroupCount,
  getPercent,
  MARROW_GROUP_LABELS,
  type Panel,
} from '@cytally/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GroupLabel, Row } from '@/components';
import { spacing } from '@/theme';
import { getFrameStyle, type GridLayout } from '../layout/counter-layout';
import { CellTile } from './CellTile';
import { LiveText } from './LiveText';
import { NrbcTile } from './NrbcTile';

interface TileGridProps {
  panel: Panel;
  layout: GridLayout;
}

function GroupSubtotal({ group, frame }: GridLayout['groups'][number]) {
  return (
    <Row style={[getFrameStyle(frame), styles.subtotal]}>
      <GroupLabel group={group} variant="micro" maxFontSizeMultiplier={1}>
        {MARROW_GROUP_LABELS[group]}
      </GroupLabel>
      <LiveText
        variant="micro"
        color="neutral"
        style={[styles.figures, { height: frame.height, lineHeight: frame.height }]}
        selectText={({ tally }) => {
          const count = getGroupCount(tally.counts, group);
          return `${count} · ${formatPercent(getPercent(count, tally.total))}`;
        }}
      />
    </Row>
  );
}

export const TileGrid = memo(function TileGrid({ panel, layout }: TileGridProps) {
  return (
    <>
      {layout.groups.map(({ group, frame }) => (
        <GroupSubtotal key={group} group={group} frame={frame} />
      ))}
      {layout.tiles.map(({ cellCode, frame }) =>
        cellCode === 'nrbc' ? (
          <NrbcTile key={cellCode} frame={frame} />
        ) : (
          <CellTile key={cellCode} cellCode={cellCode} panel={panel} frame={frame} />
        ),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  subtotal: { paddingHorizontal: spacing.sm },
  // A fixed frame, so that a new figure does not lay out the row again.
  figures: { position: 'absolute', top: 0, right: spacing.sm, width: 140, textAlign: 'right' },
});
