import { Text, type TextProps } from '@/components';
import type { CountSessionState } from '../session/count-session';
import { useCountState } from '../session/session-context';

interface LiveTextProps extends Omit<TextProps, 'children'> {
  selectText: (state: CountSessionState) => string;
}

/** A figure that follows the count. It is the only component that re-renders when it changes. */
export function LiveText({ selectText, ...textProps }: LiveTextProps) {
  return (
    <Text isNumeric maxFontSizeMultiplier={1} {...textProps}>
      {useCountState(selectText)}
    </Text>
  );
}
