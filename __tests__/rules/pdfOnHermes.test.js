import { aQuoteDocument } from '../support/documents';
import { bundleForEngines } from '../support/hermes';
import { fontsInBase64, readPdf } from '../support/pdfs';
import { aLine } from '../support/records';

test('Hermes makes the same PDF as Node, byte for byte', () => {
  const engines = bundleForEngines('__tests__/support/pdfEntry.js');
  const input = {
    document: aQuoteDocument({
      clientCompany: 'Łódź & Ωμέγα <Київ>',
      lines: Array.from({ length: 40 }, () => aLine()),
    }),
    withChart: true,
    fonts: fontsInBase64(),
  };
  const { pdf } = JSON.parse(engines.onHermes({ input }));
  const { text } = readPdf(Buffer.from(pdf, 'base64'));

  expect(text).toContain('Łódź & Ωμέγα <Київ>');
  expect(text).toContain('Total (USD) $80,000.00');
  expect(text).toContain('Remaining work units');
  expect(pdf).toBe(JSON.parse(engines.onNode({ input })).pdf);
}, 240_000);
