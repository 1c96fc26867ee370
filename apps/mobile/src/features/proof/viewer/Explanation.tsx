import { space } from '@betimes/theme';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MessageCard } from '../../../components/Cards';

/** Stands in the middle of the viewer for a file that it can't draw. */
export function Explanation(props: ComponentProps<typeof MessageCard>) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centred}>
      <MessageCard {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', padding: space.l },
});
