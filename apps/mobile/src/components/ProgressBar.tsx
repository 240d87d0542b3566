import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const styles = useThemedStyles();
  const clampedValue = Math.min(value, max);
  // A transform, unlike a width, needs no layout on each counted cell.
  const transform = [
    { translateX: `${(max === 0 ? 0 : clampedValue / max) * 100 - 100}%` as const },
  ];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={styles.track}
    >
      <View style={[styles.fill, { transform }]} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
