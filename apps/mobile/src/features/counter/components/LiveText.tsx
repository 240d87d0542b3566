import { Text, type TextProps } from '@/components';
import type { CountSessionState } from '../session/count-session';
import { useCountState } from '../session/session-context';

export interface LiveTextProps extends Omit<TextProps, 'children'> {
  selectText: (state: CountSessionState) => string;
}

function LiveString({ selectText }: Pick<LiveTextProps, 'selectText'>) {
  return useCountState(selectText);
}

/** Text that follows the count. A change re-renders only the string, not the styled element. */
export function LiveText({ selectText, ...textProps }: LiveTextProps) {
  return (
    <Text isNumeric maxFontSizeMultiplier={1} {...textProps}>
      <LiveString selectText={selectText} />
    </Text>
  );
}
