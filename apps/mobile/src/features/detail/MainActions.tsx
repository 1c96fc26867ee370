import { deadlineAfter, periodsUntil, repeats } from '@betimes/shared/item/renewal';
import { hostOf } from '@betimes/shared/link';
import type { Item } from '@betimes/shared/schemas/item';
import { space } from '@betimes/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { attempt } from '../../components/overlays/attempt';
import { useFormat, useServices, useToday } from '../../store/services';
import { perform } from '../deadlines/actions';
import { keepTrial, markDone, reactivate, renew, settle } from '../deadlines/changes';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { askToKeep } from './askToKeep';

/** The other thing that an owner does with an active item, when they don't end it. */
function CarryOnButton({ item }: { item: Item }) {
  const services = useServices();
  async function keep() {
    const period = await askToKeep(item);
    if (period) await perform(services, () => keepTrial(services, item.id, period));
  }
  if (item.type === 'trial') return <Button stretch label="Keep it" onPress={keep} />;
  if (repeats(item))
    return (
      <Button
        stretch
        label="Renewed"
        onPress={() => perform(services, () => renew(services, item.id))}
      />
    );
  return (
    <Button
      stretch
      label="Mark done"
      onPress={() => perform(services, () => markDone(services, item.id))}
    />
  );
}

export function MainActions({ item }: { item: Item }) {
  const services = useServices();
  const today = useToday();
  const format = useFormat();
  if (item.status !== 'active') {
    return (
      <Button
        icon="arrow-undo-outline"
        label="Make active"
        onPress={() => perform(services, () => reactivate(services, item.id))}
      />
    );
  }

  const look = KIND_LOOKS[item.type];
  const host = hostOf(item.link);
  const periodsBehind = repeats(item) ? periodsUntil(item, today) : 0;
  return (
    <>
      {!!host && (
        <Button
          kind="main"
          icon="open-outline"
          label={look.openLink}
          caption={host}
          onPress={() =>
            attempt("Couldn't open the page", () => services.device.links.open(item.link))
          }
        />
      )}
      <View style={styles.pair}>
        <Button
          stretch
          kind={host ? 'plain' : 'main'}
          label={look.settle}
          onPress={() => perform(services, () => settle(services, item.id))}
        />
        <CarryOnButton item={item} />
      </View>
      {periodsBehind > 1 && (
        <Button
          icon="play-skip-forward-outline"
          label={`Skip to ${format.date(deadlineAfter(item, periodsBehind), today)}`}
          onPress={() => perform(services, () => renew(services, item.id, periodsBehind))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
