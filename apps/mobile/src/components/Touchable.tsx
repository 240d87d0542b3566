import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, opacities, sizes } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onFocus' | 'onBlur'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. False for a control whose text has to stay readable. */
  isDimmed?: boolean;
}

/** The base of every control: the minimum touch target, and the pressed, focused and disabled looks. */
export function Touchable({
  style,
  disabled,
  isDimmed = Boolean(disabled),
  ...pressableProps
}: TouchableProps) {
  const styles = useThemedStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isFocused && !disabled && styles.focused,
        isDimmed && styles.dimmed,
      ]}
    />
  );
}

const useThemedStyles = createThemedStyles(({ contentColors }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  // For hardware keyboards. It is inset, because a card clips its rows.
  focused: {
    outlineColor: contentColors.primary,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  dimmed: { opacity: opacities.disabled },
}));
