import { StyleSheet } from 'react-native';
import type { ContentColor } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  label: string;
  color?: ContentColor;
}

export function IconButton({ icon, label, color, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon glyph={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
