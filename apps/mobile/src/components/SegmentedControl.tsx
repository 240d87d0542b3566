import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            testID={segment.testID}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(segment.value)}
          >
            <Text
              variant="detail"
              isCentered
              isStrong={isSelected}
              color={isSelected ? 'accent' : 'neutral'}
              maxFontSizeMultiplier={1.2}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.inset,
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.accent },
}));
