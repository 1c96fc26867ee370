import { writeFileSync } from 'node:fs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createDatePicker } from '../../src/device/ios/datePicker';
import { createPdfView } from '../../src/device/ios/pdfView';
import { createContainer } from './fakes/container';
import { FakeDateTimePicker, FakePdf } from './fakes/views';

describe('the date picker', () => {
  const DatePicker = createDatePicker(FakeDateTimePicker);

  test.each([
    ['date', '2027-12-31', '2028-02-29'],
    ['date', '1970-01-01', '2027-01-01'],
    ['time', '00:00', '23:59'],
    ['time', '21:05', '02:30'],
  ])("shows the %s %s and reports %s, whatever the phone's zone", async (mode, value, chosen) => {
    const onChange = jest.fn();
    const look = { scheme: 'dark', accentColor: '#4BAE8A' };
    await render(
      <DatePicker mode={mode} value={value} onChange={onChange} label="When" {...look} />,
    );
    expect(screen.getByLabelText('When')).toHaveDisplayValue(value);
    await fireEvent.changeText(screen.getByLabelText('When'), chosen);
    expect(onChange.mock.calls).toEqual([[chosen]]);
  });
});

describe('the PDF view', () => {
  const TWO_PAGES = '%PDF-1.4 << /Type /Page >> << /Type /Page >>';
  let container;
  beforeEach(() => void (container = createContainer()));
  afterEach(() => container.remove());

  test('loads its library only when a PDF is shown', async () => {
    const load = jest.fn(async () => ({ default: FakePdf }));
    const PdfView = createPdfView(load);
    expect(load).not.toHaveBeenCalled();
    await render(<PdfView path="/a.pdf" onLoad={jest.fn()} onError={jest.fn()} />);
    expect(load).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a good file', 2, TWO_PAGES],
    ['a file with a password', 'locked', `${TWO_PAGES} /Encrypt`],
    ['a corrupt file', 'unreadable', 'a letter'],
    ['a missing file', 'unreadable', null],
  ])('reports %s as %s', async (_, expected, content) => {
    const path = `${container.documents}/Password 100%25 é.pdf`;
    if (content) writeFileSync(path, content);
    const PdfView = createPdfView(async () => ({ default: FakePdf }));
    const report = jest.fn();
    await render(<PdfView path={path} onLoad={report} onError={report} />);
    await waitFor(() => expect(report.mock.calls).toEqual([[expected]]));
  });
});
