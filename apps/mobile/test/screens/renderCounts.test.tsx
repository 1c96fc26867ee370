import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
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

test('a search keystroke does not render the list before its result arrives', async () => {
  await renderList(5);
  await fireEvent.changeText(await findByLabel('Search'), 'f');
  await findByLabel('Upcoming, 1 deadline');
  const [firstRenderCounts] = listRenderSpy.mock.calls[0];
  expect(firstRenderCounts.upcoming).toBe(1);
});

describe('in a window that fits 3 rows', () => {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, height: 400 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test('a search mounts the visible rows before the others', async () => {
    await renderList(6);
    await fireEvent.changeText(await findByLabel('Search'), 'no such item');
    await findByLabel('Clear filters');
    rowRenderSpy.mockClear();
    listRenderSpy.mockClear();

    await fireEvent.changeText(await findByLabel('Search'), 'gym');
    await findByLabel('Upcoming, 5 deadlines');
    const secondRenderOrder = listRenderSpy.mock.invocationCallOrder[1];
    const rowRenderOrders = rowRenderSpy.mock.invocationCallOrder;
    expect(rowRenderOrders.filter((order) => order < secondRenderOrder)).toHaveLength(3);
    expect(screen.getAllByLabelText(/^Gym, /)).toHaveLength(5);
  });
});

test.each([20, 500])('a list of %i items initially mounts 8 rows', async (itemCount) => {
  await renderList(itemCount);
  expect(screen.getAllByLabelText(/, Trial, /)).toHaveLength(8);
});
