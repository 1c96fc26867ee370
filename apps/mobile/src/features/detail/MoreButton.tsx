import type { Item } from '@betimes/shared/schemas/item';
import { IconButton } from '../../components/Button';
import { showMenu, type MenuAction } from '../../components/overlays/dialogs';
import { useRouter } from '../../store/routes';
import { useServices } from '../../store/services';
import { offerBundle } from '../transfer/actions';
import { confirmAndDelete, perform } from '../deadlines/actions';
import { archive, markDone } from '../deadlines/changes';

export function MoreButton({ item }: { item: Item }) {
  const services = useServices();
  const router = useRouter();

  async function open() {
    const actions: (MenuAction | false)[] = [
      item.status === 'active' && {
        icon: 'checkmark',
        label: 'Mark done',
        onPress: () => perform(services, () => markDone(services, item.id)),
      },
      item.status !== 'archived' && {
        icon: 'archive-outline',
        label: 'Archive',
        onPress: () => perform(services, () => archive(services, item.id)),
      },
      {
        icon: 'copy-outline',
        label: 'Duplicate',
        onPress: () => router.navigate('Editor', { task: 'duplicate', itemId: item.id }),
      },
      {
        icon: 'share-outline',
        label: 'Share bundle',
        onPress: () => offerBundle(services, item.id),
      },
      {
        icon: 'trash-outline',
        label: 'Delete',
        danger: true,
        onPress: () => confirmAndDelete(services, item),
      },
    ];
    await showMenu(
      item.title,
      actions.filter((action) => action !== false),
    );
  }

  return <IconButton icon="ellipsis-horizontal" label="More" onPress={open} />;
}
