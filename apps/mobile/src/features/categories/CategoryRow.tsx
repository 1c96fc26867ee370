import { counted } from '@betimes/shared/words';
import { radius, size, space } from '@betimes/theme';
import { useEffect, useState } from 'react';
import { Animated, useAnimatedValue, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../components/Button';
import { Dot, Icon } from '../../components/Icon';
import { showMenu, type MenuAction } from '../../components/overlays/dialogs';
import { Text } from '../../components/Text';
import { Control } from '../../components/Control';
import type { CountedCategory } from '../../db/categories';
import { NO_FILTER, setListFilter } from '../../store/listFilter';
import { useRouter } from '../../store/routes';
import { useServices } from '../../store/services';
import { makeStyles, useTheme } from '../../theme/theme';
import { useMotion } from '../../theme/useMotion';
import { confirmAndDeleteCategory, editCategory } from './sheets';

/** From the top of one row to the top of the next. */
export const categoryPitch = (textScale: number) => Math.round(30 + 42 * textScale);

interface Props {
  category: CountedCategory;
  /** Its stored place, and where a drag shows it for now. */
  index: number;
  shownAt: number;
  count: number;
  onDragTo(index: number): void;
  onMove(index: number): unknown;
}

export function CategoryRow({ category, index, shownAt, count, onDragTo, onMove }: Props) {
  const styles = useStyles();
  const services = useServices();
  const router = useRouter();
  const glide = useMotion();
  const pitch = categoryPitch(useTheme().textScale);
  const translateY = useAnimatedValue(index * pitch);
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) void glide(translateY, shownAt * pitch, 'quick');
  }, [isHeld, shownAt, pitch, glide, translateY]);

  const topAfter = (dragged: number) =>
    Math.min(Math.max(index * pitch + dragged, 0), (count - 1) * pitch);
  const drag = usePanGesture({
    // Sooner than the scroll view around it, which would otherwise take the touch.
    minDistance: 0,
    onActivate: () => setIsHeld(true),
    onUpdate({ translationY }) {
      translateY.setValue(topAfter(translationY));
      const place = Math.round(topAfter(translationY) / pitch);
      if (place !== shownAt) onDragTo(place);
    },
    onDeactivate({ translationY }) {
      const place = Math.round(topAfter(translationY) / pitch);
      setIsHeld(false);
      onDragTo(place);
      if (place !== index) void onMove(place);
    },
  });

  const offered: (MenuAction | false)[] = [
    { icon: 'pencil-outline', label: 'Rename or recolor', onPress: () => editCategory(category) },
    index > 0 && { icon: 'arrow-up', label: 'Move up', onPress: () => onMove(index - 1) },
    index < count - 1 && {
      icon: 'arrow-down',
      label: 'Move down',
      onPress: () => onMove(index + 1),
    },
    {
      icon: 'trash-outline',
      label: 'Delete',
      danger: true,
      onPress: () => confirmAndDeleteCategory(services, category),
    },
  ];
  const actions = offered.filter((action) => action !== false);
  const total = counted(category.itemCount, 'deadline');

  function showDeadlines() {
    setListFilter({ ...NO_FILTER, category: { id: category.id } });
    router.navigate('Tabs', { screen: 'Deadlines' });
  }

  return (
    <Animated.View style={[styles.row, isHeld && styles.held, { transform: [{ translateY }] }]}>
      <Control
        label={`${category.name}, ${total}`}
        onPress={showDeadlines}
        actions={actions}
        style={styles.main}
      >
        <Dot color={category.color} size={18} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {category.name}
          </Text>
          <Text variant="small" ink="muted">
            {total}
          </Text>
        </View>
      </Control>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Edit ${category.name}`}
        onPress={() => showMenu(category.name, actions)}
      />
      <GestureDetector gesture={drag}>
        <View aria-hidden testID={`drag-${category.name}`} style={styles.handle}>
          <Icon name="reorder-three-outline" size={24} ink="muted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: categoryPitch(textScale) - space.s,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  held: { zIndex: 1, borderColor: colors.calm.fill, boxShadow: `0 6px 18px ${colors.shadow}` },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: space.l,
  },
  words: { flex: 1 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch,
    height: size.control,
  },
}));
