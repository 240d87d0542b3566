import { View, type DimensionValue } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { ListGroup } from './ListGroup';
import { Row } from './Row';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  return <View style={[useThemedStyles().block, { width, height }]} />;
}

export function SkeletonRows({ rowCount, label }: { rowCount: number; label: string }) {
  const styles = useThemedStyles();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={36} height={36} />
            <View style={styles.lines}>
              <Skeleton width="45%" />
              <Skeleton width="70%" height={12} />
            </View>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radii.badge, backgroundColor: colors.inset },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  lines: { flex: 1, gap: spacing.sm },
}));
