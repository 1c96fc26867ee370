import fc from 'fast-check';
import { importCsv, openCsv } from '../../../src/features/csv/importCsv';
import { createPickedFile, type Context } from '../context';
import { addDays } from '../oracle/dates';
import type { Action } from './action';
import { categoryNameArbitrary } from './categories';
import { addModelItem, createForm, FIELD_ARBITRARIES } from './fields';

const COLUMNS = [
  'title',
  'type',
  'category',
  'merchant',
  'deadlineDate',
  'renewalPeriod',
  'reminderOffsets',
  'alertTime',
];

/** Rows that differ only in title and date. A few groups fill all 60 slots, with ties. */
const rowGroupArbitrary = fc.record({
  fields: fc.record({
    ...FIELD_ARBITRARIES,
    noticeDays: fc.constant(0),
    reminderOffsets: FIELD_ARBITRARIES.reminderOffsets.filter((offsets) => offsets.length > 0),
  }),
  category: fc.option(categoryNameArbitrary),
  rowCount: fc.integer({ min: 1, max: 20 }),
  intervalDays: fc.constantFrom(0, 1, 9),
});

function createRows(context: Context, { fields, category, rowCount, intervalDays }) {
  const form = createForm(context.model, { ...fields, title: 'Row' });
  return Array.from({ length: rowCount }, (_, index) => ({
    ...form,
    category,
    title: context.createUniqueName('Row'),
    deadlineDate: addDays(form.deadlineDate, index * intervalDays),
  }));
}

function formatCsv(rows): string {
  const formatCell = (value) => (Array.isArray(value) ? value.join(';') : value);
  const records = rows.map((row) => COLUMNS.map((name) => formatCell(row[name])));
  return [COLUMNS, ...records].map((cells) => cells.join(',')).join('\n');
}

export const CSV_ACTIONS: Record<string, Action> = {
  'import a CSV': {
    weight: 3,
    input: { rowGroups: fc.array(rowGroupArbitrary, { minLength: 1, maxLength: 3 }) },
    isModal: true,
    createCommand(context, { rowGroups }) {
      const { model } = context;
      const rows = rowGroups.flatMap((group) => createRows(context, group));
      const fileName = `${context.createUniqueName('Sheet')}.csv`;
      return {
        async run(services) {
          const file = await createPickedFile(context, fileName, formatCsv(rows));
          await importCsv(services, await openCsv(services, file));
          return services.db.query('SELECT id, title FROM items');
        },
        updateModel(storedItems) {
          for (const row of rows) {
            const id = storedItems.find(({ title }) => title === row.title)?.id;
            addModelItem(model, row, { id, category: model.findOrAddCategory(row.category) });
          }
        },
      };
    },
  },
};
