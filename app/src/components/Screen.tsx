import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  View,
  type ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { BottomBar } from './BottomBar';
import { LimitedFontScale } from './Text';

/** The space kept below the caret, for the rest of its field and an error message. */
const CARET_MARGIN = 48;

export interface ScreenListProps extends ScrollViewProps {
  renderScrollComponent: (props: ScrollViewProps) => ReactElement<ScrollViewProps>;
}

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard, in a BottomBar. */
  footer?: ReactNode;
  plainFooter?: boolean;
  /** False for content that fills the page and scrolls itself, such as a chat. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Renders a virtualised list in place of `children`. Spread `listProps` on it. */
  renderList?: (listProps: ScreenListProps) => ReactNode;
  gap?: number;
  gutter?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A page on the mint wash, clear of the status bar, the home bar, the tab bar and the keyboard. */
export function Screen({
  header,
  footer,
  plainFooter,
  scroll = true,
  scrollRef,
  renderList,
  gap = space.sm,
  gutter = space.gutter,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, space.sm);
  const bottomInset = useBottomInset();
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const headerDivider = {
    borderBottomWidth: 1,
    borderColor: isScrolled ? colors.track : 'transparent',
    paddingBottom: 3,
  };
  const edges = { paddingHorizontal: gutter, paddingTop: space.xs };
  const content = [
    { ...edges, flexGrow: 1, gap },
    { paddingBottom: (footer ? 0 : bottomInset) + (scroll ? space.md : 0) },
    contentStyle,
  ];

  const scrollProps = {
    tabIndex: 0,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > space.xs),
    keyboardShouldPersistTaps: 'handled',
    style: layout.fill,
    contentContainerStyle: content,
  } satisfies ScrollViewProps;
  const bottomOffset = (footer ? footerHeight : 0) + CARET_MARGIN;
  const renderScrollComponent = (props: ScrollViewProps) => (
    <KeyboardAwareScrollView
      ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={bottomOffset}
      {...props}
    />
  );

  function renderContent() {
    if (!scroll) return <View style={[layout.fill, content]}>{children}</View>;
    if (renderList) return renderList({ ...scrollProps, renderScrollComponent });
    return renderScrollComponent({ ...scrollProps, children });
  }

  // Content that scrolls here stays behind the keyboard, and scrolls to the focused input. Other
  // content is resized.
  return (
    <LinearGradient colors={[colors.wash, colors.page]} locations={[0, 0.52]} style={layout.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!scroll}
        style={[layout.fill, { paddingTop }]}
      >
        {header && (
          <View style={[layout.stack, edges, headerDivider]}>
            <LimitedFontScale>{header}</LimitedFontScale>
          </View>
        )}
        {renderContent()}
        {footer && (
          <KeyboardStickyView
            enabled={scroll}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <BottomBar plain={plainFooter} style={{ paddingHorizontal: gutter || space.gutter }}>
              {footer}
            </BottomBar>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
