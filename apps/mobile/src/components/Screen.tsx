import { createContext, useContext, useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { Header, type HeaderProps } from './Header';

interface ScreenProps {
  header: HeaderProps | null;
  /** Fixed below the body and above the keyboard: the screen's primary action. */
  footer?: ReactNode;
  /** Lets the body grow past the form width, for two columns. */
  isWide?: boolean;
  /** False when the body is a list that scrolls itself. It then has no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** An app-wide banner, which every screen shows above its body. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function Screen({
  header,
  footer,
  isWide,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps) {
  const styles = useThemedStyles();
  const banner = useContext(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View style={styles.screen}>
      {header && <Header {...header} />}
      <SafeAreaView edges={header ? ['left', 'right', 'bottom'] : undefined} style={styles.body}>
        <View style={columnStyle}>{banner}</View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            contentContainerStyle={[columnStyle, styles.content]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[columnStyle, styles.body]}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={styles.footerBackground}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </KeyboardStickyView>
        )}
      </SafeAreaView>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.contentWidth },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footerBackground: {
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
}));
