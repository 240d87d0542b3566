import {
  formatPercent,
  getGroupCount,
  getPercent,
  MARROW_GROUP_LABELS,
  type MarrowGroup,
  type Panel,
} from '@cytally/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupLabel, Row } from '@/components';
import { spacing } from '@/theme';
import { GROUP_HEADER_HEIGHT, TILE_GAP, type CounterLayout } from '../layout/counter-layout';
import { CellTile } from './CellTile';
import { LiveText } from './LiveText';
import { NrbcTile } from './NrbcTile';

interface TileGridProps {
  panel: Panel;
  layout: CounterLayout;
}

function GroupSubtotal({ group }: { group: MarrowGroup }) {
  return (
    <Row style={styles.subtotal}>
      <GroupLabel group={group} variant="micro" maxFontSizeMultiplier={1}>
        {MARROW_GROUP_LABELS[group]}
      </GroupLabel>
      <LiveText
        variant="micro"
        color="neutral"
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
    <View style={styles.grid}>
      {layout.nrbcTileSize && <NrbcTile size={layout.nrbcTileSize} />}
      {layout.rows.map((row, rowIndex) => (
        <View key={rowIndex}>
          {row.group && <GroupSubtotal group={row.group} />}
          <View style={styles.row}>
            {row.cellCodes.map((cellCode) => (
              <CellTile key={cellCode} cellCode={cellCode} panel={panel} size={row.tileSize} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  subtotal: {
    height: GROUP_HEADER_HEIGHT,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
