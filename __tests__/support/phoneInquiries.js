import { fill, launch, openTab, tap } from './phoneApp';

/** Ends on the filled, unsaved form. Returns the driver. */
export async function typeInquiry(fields) {
  const driver = await launch();
  await openTab('Company');
  await tap('Send inquiry');
  await fill({
    Name: 'Ann Lee',
    Company: 'Acme',
    'E-mail': ' ann+hr@example.com ',
    Phone: '(202) 555-0142 ext. 12',
    Topic: 'R&D coaching',
    Message: 'Six managers.\nFrom May?',
    ...fields,
  });
  return driver;
}

/** Ends on the saved inquiry's own screen. Returns the driver. */
export async function saveInquiry(fields) {
  const driver = await typeInquiry(fields);
  await tap('Save');
  return driver;
}
