import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { getBottomMargin } from '../../theme/metrics';
import { useStyles } from './Screen.styles';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content, clear of the home bar. */
  footer?: ReactNode;
  /** Scrolls the content inside the gutters. Leave unset when the content is a list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The root of every screen. It handles the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const listContentStyle = useListContentStyle();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      inert={!isFocused}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            !footer && listContentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: getBottomMargin(insets.bottom) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
