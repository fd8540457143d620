import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { apiMock, NOW, renderApp, USER_ID } from './render-app';

jest.mock('expo-print', () => require('./print'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const BOOKING_ID = '00000000-0000-4000-8000-0000000000b1';

const agreement = {
  tenantId: USER_ID,
  providerId: '00000000-0000-4000-8000-000000000002',
  terms: {
    listingTitle: 'Sunny room near campus',
    tenantName: 'Zoë Park',
    providerName: 'Maya Chen',
    address: '412 Hill Street, Ann Arbor, MI',
    startDate: '2027-05-15',
    endDate: '2027-08-20',
    rentCents: 950_00,
    depositCents: 500_00,
  },
  bodyText: '1. House rules\nNo <b>parties</b>',
  bodySha256: 'ab12'.repeat(16),
  tenantSignedName: 'zoë park',
  tenantSignedAt: NOW,
  providerSignedName: 'MAYA CHEN',
  providerSignedAt: '2027-04-01T14:30:00.000Z',
  locked: true,
};

const landlordAnswer = {
  ...agreement.terms,
  outcome: 'approved',
  typedName: 'Pat <Owner>',
  email: 'pat@example.com',
  answeredAt: '2027-04-01T14:45:00.000Z',
};

async function openAgreement(overrides = {}, state = 'signed') {
  apiMock.onGet(`/bookings/${BOOKING_ID}/agreement`).reply(200, { ...agreement, ...overrides });
  apiMock.onGet(`/bookings/${BOOKING_ID}`).reply(200, {
    id: BOOKING_ID,
    state,
    role: 'tenant',
    timeZone: 'America/Detroit',
    hasAgreement: true,
    status: { label: 'Awaiting signature', tone: 'note', sentence: 'You have signed.' },
    actions: [],
    landlordConsent: { status: 'approved', openRequest: null, answers: [landlordAnswer] },
  });
  await renderApp(`/booking/${BOOKING_ID}/agreement`);
}

async function shareAgreement(state?) {
  await openAgreement({}, state);
  fireEvent.press(await screen.findByText('Share as PDF'));
}

async function getPrintedHtml(state?) {
  await shareAgreement(state);
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  return jest.mocked(Print.printToFileAsync).mock.calls[0][0].html;
}

test('shares the printed file as a PDF', async () => {
  await shareAgreement();
  await waitFor(() =>
    expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.pdf$/), {
      dialogTitle: 'Rental agreement',
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    }),
  );
});

test('prints the account, typed name, time and hash of each signature', async () => {
  const html = await getPrintedHtml();
  const { terms, bodyText, locked, ...signatureFields } = agreement;
  for (const value of Object.values(signatureFields)) expect(html).toContain(value);
});

test("prints the landlord's answer", async () => {
  expect(await getPrintedHtml()).toMatch(/approved.*Pat &lt;Owner&gt;.*pat@example.com.*T14:45/);
});

test('prints markup in the agreement as text', async () => {
  expect(await getPrintedHtml()).toContain('No &lt;b&gt;parties&lt;/b&gt;');
});

test.each([
  ['signed', false],
  ['cancelled', true],
])('for a %s booking, says that the agreement is cancelled: %s', async (state, isCancelled) => {
  expect((await getPrintedHtml(state)).includes('This agreement is cancelled')).toBe(isCancelled);
});

test('shows an error when printing fails', async () => {
  jest.mocked(Print.printToFileAsync).mockRejectedValueOnce(new Error('Disk full'));
  await shareAgreement();
  expect(await screen.findByText('Something went wrong. Try again.')).toBeTruthy();
});

test('marks every page and each signature of a cancelled agreement', async () => {
  expect(await getPrintedHtml('cancelled')).toMatch(
    /<aside>cancelled<.*tenant \(cancelled\).*provider \(cancelled\)/,
  );
});

test('marks the PDF as a draft before both have signed', async () => {
  await openAgreement({ locked: false, providerSignedName: null, providerSignedAt: null });
  fireEvent.press(await screen.findByText('Share draft as PDF'));
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  expect(jest.mocked(Print.printToFileAsync).mock.calls[0][0].html).toContain('This is a draft');
});
