import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonVariant } from '@/components';
import type { ShareAnchor } from '@/services/file-service';

interface ShareButtonProps {
  label: string;
  variant?: ButtonVariant;
  isBusy: boolean;
  disabled?: boolean;
  maxFontScale?: number;
  testID: string;
  style?: StyleProp<ViewStyle>;
  onShare: (anchor: ShareAnchor | undefined) => void;
}

/** Reports its own position, at which an iPad's share popover points. */
export function ShareButton({ onShare, style, ...buttonProps }: ShareButtonProps) {
  const viewRef = useRef<View>(null);

  function handlePress() {
    let anchor: ShareAnchor | undefined;
    // React Native's New Architecture calls back synchronously.
    viewRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    onShare(anchor);
  }

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <Button icon={Share} onPress={handlePress} {...buttonProps} />
    </View>
  );
}
