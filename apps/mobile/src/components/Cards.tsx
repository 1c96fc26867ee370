import { radius, size, space, type ToneName } from '@betimes/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Control, type Action } from './Control';

/** The large tinted card at the top of a screen. With an action, the whole card is its button. */
export function LeadCard({
  tone,
  action,
  children,
}: {
  tone: ToneName;
  action?: Action;
  children: ReactNode;
}) {
  const { wash, fill } = useTheme().colors[tone];
  const style = [useStyles().lead, { backgroundColor: wash, borderColor: fill }];
  return action ? (
    <Control {...action} style={style}>
      {children}
    </Control>
  ) : (
    <View style={style}>{children}</View>
  );
}

interface MessageProps {
  icon: IconName;
  title: string;
  body?: string | undefined;
  tone?: ToneName;
}

/** Fills a screen that has nothing else to show, and says what to do next. Buttons are its children. */
export function MessageCard({
  icon,
  title,
  body,
  tone = 'calm',
  children,
}: MessageProps & { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.centred}>
        <IconDisc name={icon} size={64} tone={tone} />
        <Text variant="heading" accessibilityRole="header" style={styles.centredText}>
          {title}
        </Text>
        {!!body && (
          <Text ink="muted" style={styles.centredText}>
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** A tinted strip among other content, with at most one action. */
export function Notice({
  icon,
  title,
  body,
  tone = 'calm',
  action,
}: MessageProps & { action?: (Action & { text?: string }) | undefined }) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, { backgroundColor: useTheme().colors[tone].wash }]}>
      <View style={styles.noticeMessage}>
        <Icon name={icon} ink={tone} />
        <View style={styles.noticeText}>
          <Text variant={body ? 'smallStrong' : 'smallLabel'} ink={tone}>
            {title}
          </Text>
          {!!body && <Text variant="small">{body}</Text>}
        </View>
      </View>
      {action && (
        <Control label={action.label} onPress={action.onPress} style={styles.noticeAction}>
          <Text variant="smallStrong" ink={tone}>
            {action.text ?? action.label}
          </Text>
          <Icon name="chevron-forward" size={14} ink={tone} />
        </Control>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  lead: { gap: space.s, padding: space.l, borderRadius: radius.hero, borderWidth: 1 },
  message: {
    gap: space.m,
    padding: space.xl,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  centred: { alignItems: 'center', gap: space.m, paddingVertical: space.s },
  centredText: { alignSelf: 'stretch', textAlign: 'center' },
  // With large text, the action drops to a line of its own.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.m,
    paddingHorizontal: 14,
    borderRadius: radius.card,
  },
  noticeMessage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    flexGrow: 1,
    flexBasis: 175 * textScale,
    minHeight: size.touch,
    paddingVertical: 10,
  },
  noticeText: { flex: 1 },
  noticeAction: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
}));
