import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntrance } from '@/hooks/use-entrance';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsLocked } from '@/store/app-lock';
import { colors, durations, maxTextScales, sizes, space } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

const SLIDE_DISTANCE = 160;
const CORNER_RADIUS = 24;

interface SheetProps {
  title: string;
  /** Omit it while the sheet must stay open. */
  onClose?: () => void;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetModal({ title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(2 * durations.quick);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.gutter }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + space.gutter }, slideStyle]}
        >
          <View style={styles.heading}>
            <AppText
              variant="metric"
              role="heading"
              maxFontSizeMultiplier={maxTextScales.heading}
              style={styles.title}
            >
              {title}
            </AppText>
            {onClose && <RoundButton label="Close" icon="close" onPress={onClose} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A slide-up sheet, open while it is mounted. One that mounts while the app is locked opens after
 * the unlock, because a new modal would appear above the lock screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isLocked = useAppSelector(selectIsLocked);
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!hasOpened && !isLocked) setHasOpened(true);

  return hasOpened ? <SheetModal {...props} /> : null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxPageWidth,
    alignSelf: 'center',
    gap: space.gap,
    paddingTop: space.gutter,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
  content: { gap: space.gap, paddingHorizontal: space.gutter, paddingBottom: space.tight },
  footer: { gap: space.inline, paddingHorizontal: space.gutter },
});
