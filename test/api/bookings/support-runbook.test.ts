import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import {
  createBooking,
  createEndedStay,
  createStayInArrears,
  setClockToDate,
} from '../../support/bookings';
import { listMoneyMoves, listPayouts, listRentPeriods } from '../../support/money';
import { createOpenCharge } from '../../support/payments';
import {
  callSupportFunction,
  queryAsSupport,
  readRunbookSections,
  runRunbookSection,
} from '../../support/runbook';

const server = await shareBookingServer();
const sectionsByHeading = readRunbookSections('support.md');

const deductions = [{ description: 'Lamp', amountCents: 80_00 }];

const testsByHeading = {
  async Disputes(runStatements) {
    const { id, path, tenant } = await createBooking(server, { state: 'disputed' });
    const [disputes, evidence] = await runStatements({ booking_id: id });
    expect(disputes).toMatchObject([{ booking_id: id, details: 'The room has no window.' }]);
    expect(evidence.map(({ kind }) => kind)).toContain('agreement');
    expect(await tenant.get(path)).toMatchObject({
      money: { refundedCents: 1450_00 },
      dispute: { ruling: { outcome: 'refunded', note: 'The photos show another room.' } },
    });
  },

  async 'Disputes, by plain UPDATE'(runStatements) {
    const fixture = await createBooking(server, { state: 'disputed' });
    await runStatements({ booking_id: fixture.id });
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'transfer 145000']);
  },

  async 'Contested deposits'(runStatements) {
    const stay = await createEndedStay(server);
    await stay.provider.post(`${stay.path}/deposit/return`, { deductions });
    await stay.tenant.post(`${stay.path}/deposit/contest`, { details: 'It was cracked' });
    const [deposits] = await runStatements({ booking_id: stay.id });
    expect(deposits).toMatchObject([{ deductions, contest_details: 'It was cracked' }]);
    expect((await listMoneyMoves(server, stay)).slice(4)).toEqual(['charge 5000', 'refund 5000']);
  },

  async 'Overdue deposits'(runStatements) {
    const stay = await createEndedStay(server);
    await server.failNext('charge');
    await stay.provider.post(`${stay.path}/deposit/return`, { deductions });
    const [deposits] = await runStatements({ booking_id: stay.id });
    expect(deposits).toMatchObject([{ booking_id: stay.id, collected_cents: 0 }]);
    expect((await listMoneyMoves(server, stay)).slice(2)).toEqual(['charge 42000', 'refund 42000']);
    expect((await stay.tenant.get(stay.path)).mainAction).toBe('review_deductions');
  },

  async 'Paused bookings and cancelling'(runStatements) {
    const { id, path, tenant, provider } = await createBooking(server, { state: 'paid_escrow' });
    await callSupportFunction(server, 'suspend_account', provider.id);
    const [pausedBookings] = await runStatements({ booking_id: id });
    expect(pausedBookings).toMatchObject([{ booking_id: id, is_provider_suspended: true }]);
    expect((await tenant.get(path)).money.refundedCents).toBe(1450_00);
    expect(await queryAsSupport(server, 'TABLE support.paused_bookings')).toEqual([]);
  },

  async 'Held payouts'(runStatements) {
    const stay = await createEndedStay(server, { isProviderVerified: false });
    const [payout] = await listPayouts(stay);
    const [payouts] = await runStatements({ payout_id: payout.id });
    expect(payouts).toMatchObject([{ payout_id: payout.id }]);
    // Past day 14: the deposit went back inside the payout and is not returned a second time.
    await setClockToDate(server, '2027-05-20');
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000', 'refund 145000']);
  },

  async 'Overdue rent'(runStatements) {
    const stay = await createStayInArrears(server);
    const [overdueRent] = await runStatements({ booking_id: stay.id });
    expect(overdueRent).toMatchObject(Array(2).fill({ booking_id: stay.id, rent_cents: 950_00 }));
    expect((await listRentPeriods(stay)).slice(1)).toEqual([
      '2027-05-01 95000 waived',
      '2027-06-01 95000 due',
      '2027-07-01 21451 due',
    ]);
  },

  async 'Ending a stay'(runStatements) {
    const stay = await createStayInArrears(server);
    await runStatements({ booking_id: stay.id });
    expect(await stay.tenant.get(stay.path)).toMatchObject({
      state: 'released',
      endDate: '2027-06-10',
    });
    expect((await listRentPeriods(stay)).slice(1)).toEqual([
      '2027-05-01 95000 due',
      '2027-06-01 31666 due',
    ]);
  },

  async 'Failed payouts and refunds'(runStatements) {
    await server.failNext('transfer');
    await server.failNext('refund');
    const stay = await createBooking(server, { state: 'released' });
    const cancelled = await createBooking(server, { state: 'paid_escrow' });
    await cancelled.tenant.post(`${cancelled.path}/cancel`);
    expect(await runStatements({ booking_id: stay.id })).toMatchObject([
      [{ booking_id: stay.id }],
      [{ booking_id: cancelled.id }],
      [{ status: 'succeeded' }, { status: 'failed', failure_reason: 'declined' }],
    ]);
  },

  async 'Stuck payments'(runStatements) {
    const { id } = await createOpenCharge(server, 'processing');
    await setClockToDate(server, '2027-04-09');
    expect(await runStatements()).toMatchObject([[{ booking_id: id, progress: 'processing' }]]);
  },

  async 'Chargebacks and returned payments'(runStatements) {
    await server.planNext('charge', 'reversal');
    const { id, path, tenant } = await createBooking(server, { state: 'paid_escrow' });
    await server.runDueWork();
    const [reversal] = await queryAsSupport(
      server,
      'SELECT reversal_id FROM support.open_reversals',
    );
    const [reversals] = await runStatements(reversal);
    expect(reversals).toMatchObject([{ booking_id: id, amount_cents: 1450_00 }]);
    expect(await tenant.get(path)).toMatchObject({ reversedCents: 0 });
  },

  async Reconciliation(runStatements) {
    const { id } = await createBooking(server, { state: 'paid_escrow' });
    const setPaymentAmount = (cents) =>
      server.database.execute('UPDATE payments SET amount_cents = $2 WHERE booking_id = $1', [
        id,
        cents,
      ]);
    await setPaymentAmount(1450_01);
    expect(await runStatements()).toMatchObject([
      [
        { subject_id: id, figure: 'ledger account charged' },
        { subject_id: id, figure: 'rent paid' },
      ],
    ]);
    await setPaymentAmount(1450_00);
    expect(await runStatements()).toEqual([[]]);
  },

  async 'Audit log'(runStatements) {
    const { id } = await createBooking(server, { state: 'disputed' });
    await queryAsSupport(
      server,
      `SELECT support.rule_on_dispute('${id}', 'released', 'As listed.')`,
    );
    expect(await runStatements({ booking_id: id })).toMatchObject([
      [{ action: 'dispute_released', actor: 'semestay_support', reason: 'As listed.' }],
    ]);
  },
};

test.each([...sectionsByHeading.keys()])('the runbook section "%s" works as written', (heading) =>
  testsByHeading[heading]((variables) =>
    runRunbookSection(server, sectionsByHeading.get(heading), variables),
  ),
);

test('a payout that support keeps holding needs a ruling again after 30 days', async () => {
  const { id } = await createEndedStay(server, { isProviderVerified: false });
  const fromHeldPayouts = `FROM support.held_payouts WHERE booking_id = '${id}'`;
  const selectNeedsRuling = () => queryAsSupport(server, `SELECT needs_ruling ${fromHeldPayouts}`);
  await queryAsSupport(
    server,
    `SELECT support.rule_on_held_payout(payout_id, 'keep_holding', 'ID is in the post.') ${fromHeldPayouts}`,
  );
  await server.runDueWork();
  expect(await selectNeedsRuling()).toEqual([{ needs_ruling: false }]);
  await setClockToDate(server, '2027-06-01');
  expect(await selectNeedsRuling()).toEqual([{ needs_ruling: true }]);
});

describe('the support role', () => {
  test.each([
    ['SELECT password_hash FROM users', 'permission denied'],
    ['UPDATE bookings SET rent_cents = 1', 'permission denied'],
    ["UPDATE support.payments SET status = 'failed'", 'permission denied'],
    ["UPDATE bookings SET state = 'cancelled' WHERE id = $id", 'only a disputed booking'],
    ["SELECT support.rule_on_dispute($id, 'refunded', 'Reason')", 'is not disputed'],
    ["SELECT support.rule_on_deposit($id, 1, 'Reason')", 'no contested or overdue deposit'],
    [
      "SELECT support.rule_on_held_payout(payout_id, 'refund_payout', 'Reason') FROM support.held_payouts WHERE booking_id = $id",
      'has not been held for 30 days',
    ],
    ["SELECT support.waive_rent($id, '2027-05-01', 95000, 'Reason')", 'does not owe'],
    ["SELECT support.end_stay($id, ' ')", 'reason_is_required'],
  ])('is refused %s', async (statement, message) => {
    const { id } = await createBooking(server, { state: 'released', isProviderVerified: false });
    await expect(queryAsSupport(server, statement.replace('$id', `'${id}'`))).rejects.toThrow(
      message,
    );
  });

  test('sees no evidence of a booking without a case', async () => {
    const { id } = await createBooking(server, { state: 'released' });
    expect(
      await queryAsSupport(server, `SELECT * FROM support.evidence WHERE booking_id = '${id}'`),
    ).toEqual([]);
  });

  test('is the only one that can call the support functions', async () => {
    const publicFunctions = await server.database.queryRows(
      `SELECT proname FROM pg_proc
       WHERE pronamespace = 'support'::regnamespace AND has_function_privilege('public', oid, 'EXECUTE')`,
    );
    expect(publicFunctions).toEqual([]);
  });
});
