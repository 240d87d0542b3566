import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, textRoles, useTheme } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { limitText } from './limit-text';
import { Row } from './Row';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows the used share of `maxLength`. */
  hasCharacterCount?: boolean;
  icon?: IconGlyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  hasCharacterCount,
  icon,
  trailing,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useThemedStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Row>
          <Text variant="detail" isStrong style={styles.label}>
            {label}
          </Text>
          {hasCharacterCount && value !== '' && (
            <Text
              variant="caption"
              isNumeric
              color={value.length === maxLength ? 'warning' : 'neutral'}
            >
              {value.length} / {maxLength}
            </Text>
          )}
        </Row>
      )}
      <Row style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon glyph={icon} color="neutral" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.contentColors.neutral}
          cursorColor={theme.contentColors.accent}
          keyboardAppearance={theme.name}
          {...inputProps}
          style={[styles.input, multiline && styles.multiline, style]}
          onChangeText={(text) =>
            onChangeText?.(maxLength === undefined ? text : limitText(text, maxLength))
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      {message !== undefined && (
        <Text variant="caption" color={error === undefined ? 'neutral' : 'error'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors, contentColors }) => ({
  field: { gap: 6 },
  label: { flex: 1 },
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: contentColors.error, outlineColor: contentColors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: textRoles.body.fontSize,
    color: contentColors.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 280,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
