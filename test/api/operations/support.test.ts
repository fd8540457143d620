import { addHours } from 'date-fns/addHours';
import { afterAll, describe, expect, test } from 'vitest';
import { generateEmail, requestCode, TEST_PASSWORD } from '../../support/accounts';
import { createBooking, createEndedStay } from '../../support/bookings';
import { findFreePort } from '../../support/ports';
import { queryAsSupport, readRunbookSections, runRunbookSection } from '../../support/runbook';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const SUPPORT_EMAIL = 'help@semestay.example';
const metricsPort = await findFreePort();
const server = await startTestServer({
  environment: { SUPPORT_EMAIL, SUPPORT_RESPONSE_HOURS: '12', METRICS_PORT: String(metricsPort) },
});
afterAll(server.stop);

/** The mails to support that `action` causes. */
async function captureSupportMails(action) {
  await server.runDueWork();
  const earlierCount = (await server.listMessages(SUPPORT_EMAIL)).length;
  await action();
  await server.runDueWork();
  await server.runDueWork();
  return (await server.listMessages(SUPPORT_EMAIL)).reverse().slice(earlierCount);
}

const runMailedQuery = (mail) => queryAsSupport(server, mail.text.match(/SELECT .*;/)[0]);

async function readCaseAge(kind) {
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  return Number(metrics.match(`oldest_open_case_age_seconds{kind="${kind}"} (\\d+)`)[1]);
}

async function reportUser() {
  const { id: targetId } = await createUser(server);
  const report = { targetType: 'user', targetId, reason: 'scam', details: 'Asked for a wire.' };
  await (await createUser(server)).post('/reports', report);
}

describe('a new case', () => {
  test('counts in the age metric until it is closed', async () => {
    await reportUser();
    await server.setClock(addHours(server.context.clock.now(), 2));
    expect(Math.round((await readCaseAge('report')) / 3600)).toBe(2);
    await queryAsSupport(
      server,
      "SELECT support.close_report(report_id, 'Handled.') FROM support.open_reports",
    );
    await server.runDueWork();
    expect(await readCaseAge('report')).toBe(0);
  });

  test.each([
    ['dispute', () => createBooking(server, { state: 'disputed' }), 'The room has no window.'],
    ['report', reportUser, 'Asked for a wire.'],
  ])(
    'of the kind %s is mailed once, as a query without content',
    async (kind, openCase, details) => {
      const mails = await captureSupportMails(openCase);
      expect(mails).toMatchObject([{ subject: expect.stringContaining(`New ${kind}`) }]);
      expect(mails[0].text).not.toMatch(/window|wire|Robin|Maya|Sam|Sunny|example\.com/);
      expect(await runMailedQuery(mails[0])).toMatchObject([{ details }]);
    },
  );

  test('about a deposit or a payout is mailed too', async () => {
    const mails = await captureSupportMails(async () => {
      const { provider, tenant, path } = await createEndedStay(server, {
        isProviderVerified: false,
      });
      await server.setClock(addHours(server.context.clock.now(), 48));
      const deductions = [{ description: 'Lamp', amountCents: 80_00 }];
      await provider.post(`${path}/deposit/return`, { deductions });
      await tenant.post(`${path}/deposit/contest`, { details: 'It was cracked' });
    });
    expect(await Promise.all(mails.map(runMailedQuery))).toMatchObject([
      [{ needs_ruling: true }],
      [{ contest_details: 'It was cracked' }],
    ]);
  });

  test('about an overdue deposit is mailed too', async () => {
    const { id, provider, path } = await createEndedStay(server);
    await server.failNext('charge');
    const mails = await captureSupportMails(() =>
      provider.post(`${path}/deposit/return`, { deductions: [] }),
    );
    expect(await Promise.all(mails.map(runMailedQuery))).toMatchObject([[{ booking_id: id }]]);
  });
});

test('a tenant who reports a problem is mailed when to expect an answer', async () => {
  const { tenant } = await createBooking(server, { state: 'disputed' });
  const texts = (await server.listMessages(tenant.email)).map(({ text }) => text);
  expect(texts).toContainEqual(expect.stringContaining('Expect an answer within 12 hours'));
});

describe('account recovery', () => {
  const sections = readRunbookSections('account-recovery.md');
  const runSection = (heading, variables) =>
    runRunbookSection(server, sections.get(heading), variables);
  const changeContact = (user, contact) =>
    runSection('Changing the contact', { user_id: user.id, contact });

  test('finds an account by its name, contacts or id, as people type them', async () => {
    const user = await createUser(server, { name: 'Zoë Graduate', phone: '+447911123456' });
    const searches = [
      'zoë grad',
      'ZOE  Graduate',
      ` ${user.email.toUpperCase()}`,
      '+44 7911 123456',
      '07911 123456',
    ];
    for (const search of [...searches, user.id]) {
      expect(await runSection('Finding the account', { search })).toMatchObject([
        [{ user_id: user.id }],
      ]);
    }
  });

  test('treats a wildcard as text', async () => {
    expect(await runSection('Finding the account', { search: '%%' })).toEqual([[]]);
  });

  test('lists the bookings to ask about', async () => {
    const { tenant } = await createBooking(server);
    expect(await runSection('Checking who is asking', { user_id: tenant.id })).toMatchObject([
      [{ rent_cents: 950_00 }],
      [],
    ]);
  });

  test('lets the owner in through the new contact', async () => {
    const [user, email] = [await createUser(server), generateEmail()];
    await changeContact(user, ` ${email.toUpperCase()} `);
    const answer = await requestCode(server, '/auth/reset/request', { email });
    expect(
      await server.api.post('/auth/reset/confirm', { ...answer, password: TEST_PASSWORD }),
    ).toMatchObject({ user: { id: user.id, email } });
  });

  test('ends every session', async () => {
    const user = await createUser(server);
    await user.get('/me');
    await changeContact(user, generateEmail());
    await expect
      .poll(() => user.request('GET', '/me'))
      .toMatchObject({
        status: 401,
        body: { message: expect.stringContaining('Support changed') },
      });
  });

  test('voids a code that went to the old contact', async () => {
    const user = await createUser(server);
    const answer = await requestCode(server, '/auth/reset/request', { email: user.email });
    await changeContact(user, generateEmail());
    await expect(
      server.api.post('/auth/reset/confirm', { ...answer, password: TEST_PASSWORD }),
    ).rejects.toThrow('400');
  });

  test('tells the old contact and the new one', async () => {
    const user = await createUser(server);
    await changeContact(user, '+1 (202) 555-0177');
    for (const contact of [user.email, '+12025550177']) {
      expect(await server.listMessages(contact)).toMatchObject([
        { text: expect.stringContaining('Support changed the phone number') },
      ]);
    }
  });

  test('drops the trunk prefix of a phone number', async () => {
    const user = await createUser(server);
    await changeContact(user, '+44 (0) 7911 123457');
    expect(await runSection('Finding the account', { search: user.id })).toMatchObject([
      [{ phone: '+447911123457' }],
    ]);
  });

  test('is audited', async () => {
    const user = await createUser(server);
    await changeContact(user, generateEmail());
    expect(
      await queryAsSupport(
        server,
        `SELECT * FROM support.audit_log WHERE subject_id = '${user.id}'`,
      ),
    ).toMatchObject([{ action: 'change_contact', actor: 'semestay_support' }]);
  });

  test.each(['sam@example', '202 555 0142', ''])('refuses the contact "%s"', async (contact) => {
    await expect(changeContact(await createUser(server), contact)).rejects.toThrow(
      'contact must be an email address',
    );
  });

  test("refuses another account's contact", async () => {
    const { email } = await createUser(server);
    await expect(changeContact(await createUser(server), email)).rejects.toThrow(
      'already signs in',
    );
  });
});
