import { act, fireEvent, screen } from '@testing-library/react-native';
import * as swipeRowModule from '../../src/components/SwipeRow';
import { addItems } from '../../src/features/deadlines/addItems';
import * as layoutModule from '../../src/features/list/layout';
import { NO_FILTER, setListFilter } from '../../src/store/listFilter';
import { findByLabel, renderApp } from '../support/renderApp';
import { edit, fieldsWith, runningApp, save } from '../support/runningApp';

beforeEach(() => setListFilter(NO_FILTER));

// Each render of a row renders one SwipeRow, and each render of the list calls layOutList once.
const rowRenderSpy = jest.spyOn(swipeRowModule, 'SwipeRow');
const listRenderSpy = jest.spyOn(layoutModule, 'layOutList');

/** Renders a list whose first row is "Film club". */
async function renderList(itemCount: number) {
  const { phone, services: setupServices } = await runningApp();
  const firstItem = await save(setupServices, { title: 'Film club' });
  const entry = { fields: fieldsWith({ title: 'Gym' }), category: null };
  await addItems(setupServices, Array(itemCount - 1).fill(entry));
  await setupServices.reminders.settled();

  const onReady = jest.fn();
  await renderApp(phone, onReady);
  await findByLabel(/^Money/);
  const [services] = onReady.mock.calls[0];
  await act(services.reminders.settled);
  rowRenderSpy.mockClear();
  listRenderSpy.mockClear();
  return { services, firstItem };
}

test('editing an item re-renders only its row', async () => {
  const { services, firstItem } = await renderList(5);
  await act(() => edit(services, firstItem, { title: 'Film society' }));
  await findByLabel(/^Film society, /);
  const renderedLabels = rowRenderSpy.mock.calls.map(([{ label }]) => label);
  expect(renderedLabels).toEqual([expect.stringMatching(/^Film society, /)]);
});

test('a search keystroke renders the list once', async () => {
  await renderList(5);
  await fireEvent.changeText(await findByLabel('Search'), 'f');
  await findByLabel('Upcoming, 1 deadline');
  expect(listRenderSpy).toHaveBeenCalledTimes(1);
});

test.each([20, 500])('a list of %i items initially mounts 8 rows', async (itemCount) => {
  await renderList(itemCount);
  expect(screen.getAllByLabelText(/, Trial, /)).toHaveLength(8);
});
