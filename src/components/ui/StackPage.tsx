import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme';

import { pageStyles } from './page-styles';

interface StackPageProps {
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A full screen outside the tabs. */
export function StackPage({ footer, children }: StackPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <SafeAreaView style={pageStyles.page}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.gutter}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={pageStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={pageStyles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
}
