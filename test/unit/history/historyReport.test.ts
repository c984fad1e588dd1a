import { toInterval } from '../../../src/services/history/dateRanges';
import { createHistoryReport } from '../../../src/services/reports/historyReport';
import {
  buildAccount,
  buildRecognizedFace,
  buildRecognizeOperation,
  buildVerifyOperation,
} from '../../factories';

const options = { filter: {}, thresholds: buildAccount().thresholds, isPartial: false };

test('the report starts with the count and the filter', () => {
  const interval = toInterval({ firstDay: new Date(2027, 0, 3), lastDay: new Date(2027, 0, 9) });
  const filter = { type: 'verify', search: 'Ana', ...interval } as const;

  const { html } = createHistoryReport([buildVerifyOperation()], { ...options, filter });

  expect(html).toContain('1 entry · Verify only · 3 Jan 2027 – 9 Jan 2027 · Name search “Ana”');
});

test('markup in a name or a search stays text', () => {
  const name = '<i>Zoë</i>';
  const operation = buildRecognizeOperation({ faces: [buildRecognizedFace({ name })] });

  const { html } = createHistoryReport([operation], { ...options, filter: { search: name } });

  expect(html.match(/&#60;i&#62;Zoë/g)).toHaveLength(2);
  expect(html).not.toContain('<i>');
});

test('every page repeats the column headings', () => {
  const { html } = createHistoryReport(Array(100).fill(buildVerifyOperation()), options);

  const pages = html.split('class="page"').slice(1);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter(page => !page.includes('Confidence'))).toEqual([]);
});
