import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getTintStyle, radii, space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { color: 'muted', icon: 'information-circle-outline' },
  status: { color: 'muted', icon: 'information-circle-outline' },
  success: { color: 'positive', icon: 'checkmark-circle-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { color: ColorName; icon: IconName }>;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
}

/** An inline message. Every tone except `info` is announced to screen readers when it appears. */
export function Notice({ text, tone = 'info' }: NoticeProps): ReactElement {
  const { color, icon } = TONES[tone];

  useEffect(() => {
    if (tone !== 'info') AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);

  return (
    <View
      accessible
      role={tone === 'error' || tone === 'status' ? 'alert' : undefined}
      style={[styles.notice, getTintStyle(color)]}
    >
      <Icon name={icon} color={color} size={18} />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.inline,
    padding: space.gap,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
