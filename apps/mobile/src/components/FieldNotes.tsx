import { space } from '@betimes/theme';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** Queues `message` for VoiceOver, without interrupting what it is reading. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has VoiceOver read a message when it appears. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible accessibilityRole="alert" accessibilityLabel={message} style={styles.error}>
      <Icon name="alert-circle" size={16} ink="alarm" />
      <Text variant="small" ink="alarm" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function FilledMark() {
  return (
    <View accessible accessibilityRole="image" accessibilityLabel="Filled in for you">
      <Icon name="sparkles" size={13} ink="calm" />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.xs },
  message: { flex: 1 },
});
