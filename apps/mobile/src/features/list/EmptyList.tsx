import { Button } from '../../components/Button';
import { MessageCard } from '../../components/Cards';
import { NO_FILTER, setListFilter } from '../../store/listFilter';
import { useRouter } from '../../store/routes';

export function EmptyList({ isFiltered }: { isFiltered: boolean }) {
  const router = useRouter();
  if (isFiltered) {
    return (
      <MessageCard
        icon="search-outline"
        title="No matches"
        body="Try other words, or show all your deadlines."
      >
        <Button label="Clear filters" onPress={() => setListFilter(NO_FILTER)} />
      </MessageCard>
    );
  }
  return (
    <MessageCard
      icon="hourglass-outline"
      title="No deadlines yet"
      body="Add a free trial, a renewal, a return window or a warranty. Betimes reminds you before it costs you money."
    >
      <Button
        kind="main"
        icon="add"
        label="Add your first"
        onPress={() => router.navigate('Editor', { task: 'add' })}
      />
    </MessageCard>
  );
}
