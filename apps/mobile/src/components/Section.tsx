import { space } from '@betimes/theme';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FieldError, FilledMark } from './FieldNotes';
import { Text } from './Text';

interface Props extends ViewProps {
  title: string;
  error?: string | undefined;
  /** Marks a field that the app filled in for the owner. */
  filled?: boolean | undefined;
  children: ReactNode;
}

/** A small uppercase title over a field or a group, with the field's error beneath. */
export function Section({ title, error, filled, children, style, ...props }: Props) {
  return (
    <View style={[styles.section, style]} {...props}>
      <View style={styles.title}>
        <Text variant="overline" ink="muted" accessibilityRole="header" style={styles.text}>
          {title}
        </Text>
        {filled && <FilledMark />}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

/** Running text, in line with the titles of sections and sheets. */
export function Paragraph(props: ComponentProps<typeof Text>) {
  return <Text style={styles.paragraph} {...props} />;
}

/** A line of small print under a field or a group. */
export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Paragraph variant="small" ink="muted">
      {children}
    </Paragraph>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  paragraph: { paddingHorizontal: space.xs },
  text: { flexShrink: 1 },
});
