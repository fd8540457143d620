import { limits } from '@semestay/contract/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteUser } from '../../support/accounts';
import { createConversation, listBodies } from '../../support/chat';
import { startServerWithMailbox } from '../../support/mailbox';
import { queryAsSupport } from '../../support/runbook';
import { TEST_START_TIME } from '../../support/test-server';
import { buildViewingProposal, createViewing } from '../../support/viewings';

const server = await startServerWithMailbox();
afterAll(server.stop);
beforeEach(() => server.devServer.standIns.clock.setTime(new Date(TEST_START_TIME)));

const getViewing = async (user, threadId) =>
  (await user.get(`/threads/${threadId}/viewing`)).viewing;
const readCalendar = (mail) => mail.attachments[0].content.toString().replaceAll('\r\n ', '');

async function listMails(user, subjectPattern) {
  return (await server.listMails(user.email)).filter(({ subject }) => subjectPattern.test(subject));
}

describe('a proposal', () => {
  test('is a card with each time in both zones', async () => {
    const { provider, threadId } = await createViewing(server);
    const [card] = await listBodies(provider, threadId);
    expect(card.replaceAll('\u202F', ' ').split('\n')).toEqual([
      'Priya Nair proposed a viewing',
      'Video viewing',
      '• Fri, Apr 2, 11:00 AM EDT',
      '   Fri 8:30 PM for Priya Nair',
      '• Sat, Apr 3, 11:00 AM EDT',
      '   Sat 8:30 PM for Priya Nair',
    ]);
  });

  test('that is sent twice is stored and mailed once', async () => {
    const { seeker, provider, threadId, proposal, id } = await createViewing(server);
    expect(await seeker.post(`/threads/${threadId}/viewings`, proposal)).toMatchObject({ id });
    expect(await listMails(provider, /proposed a viewing/)).toHaveLength(1);
  });

  test('completes a link without a scheme', async () => {
    const { seeker, threadId } = await createViewing(server, { location: ' meet.example/a?b=1' });
    expect((await getViewing(seeker, threadId)).location).toBe('https://meet.example/a?b=1');
  });

  test('drops the direction marks of a pasted link', async () => {
    const location = '\u202Ahttps://meet.example/a\u202C';
    const { seeker, threadId } = await createViewing(server, { location });
    expect((await getViewing(seeker, threadId)).location).toBe('https://meet.example/a');
  });

  test.each([
    { location: '' },
    { location: 'javascript:alert(1)' },
    { location: 'maya@example.com' },
    { times: [] },
    { times: ['2027-04-01T14:00:00Z'] },
    { times: ['2027-07-01T14:00:00Z'] },
    { times: [2, 3, 4, 5].map((day) => `2027-04-0${day}T14:00:00Z`) },
  ])('is refused with %j', async (overrides) => {
    await expect(createViewing(server, overrides)).rejects.toThrow(
      `"fields":{"${Object.keys(overrides)}"`,
    );
  });

  test('is refused in a chat without a listing', async () => {
    const { sender, threadId } = await createConversation(server);
    await expect(
      sender.post(`/threads/${threadId}/viewings`, buildViewingProposal(server)),
    ).rejects.toThrow('viewing_unavailable');
  });

  test('is refused past the daily limit', async () => {
    const { seeker, threadId, proposal } = await createViewing(server);
    const sendProposal = (index) =>
      seeker.post(`/threads/${threadId}/viewings`, {
        ...proposal,
        location: `meet.example/${index}`,
      });
    for (let index = 1; index < limits.viewingProposalsPerPersonPerDay; index += 1)
      await sendProposal(index);
    await expect(sendProposal(0)).rejects.toThrow('429');
  });

  test('cannot be confirmed once it is replaced', async () => {
    const { seeker, threadId, proposal, confirmViewing } = await createViewing(server);
    await seeker.post(`/threads/${threadId}/viewings`, { ...proposal, kind: 'in_person' });
    await expect(confirmViewing()).rejects.toThrow('viewing_not_open');
  });

  test('cannot be confirmed for a time that has passed', async () => {
    const { confirmViewing } = await createViewing(server);
    await server.setClock('2027-04-02T15:01:00Z');
    await expect(confirmViewing()).rejects.toThrow('viewing_not_open');
  });

  test('takes one of two simultaneous picks', async () => {
    const { proposal, confirmViewing } = await createViewing(server);
    const results = await Promise.allSettled(
      proposal.times.map((startsAt) => confirmViewing({ startsAt })),
    );
    expect(results.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });

  test('lapses after its last time', async () => {
    const { provider, threadId } = await createViewing(server);
    await server.setClock('2027-04-03T15:01:00Z');
    expect(await getViewing(provider, threadId)).toBeNull();
  });
});

describe('a confirmed viewing', () => {
  async function createConfirmedViewing() {
    const viewing = await createViewing(server);
    const { calendarUrl } = await viewing.confirmViewing();
    return { ...viewing, calendarUrl };
  }

  test('reaches both members as a calendar file', async () => {
    const { seeker, provider } = await createConfirmedViewing();
    for (const member of [seeker, provider]) {
      const [mail] = await listMails(member, /confirmed a viewing/);
      expect(readCalendar(mail)).toMatch(
        /DTSTART:20270402T150000Z.*LOCATION:https:\/\/meet.example\/room/s,
      );
    }
  });

  test("keeps users' text as text in the calendar file", async () => {
    const { confirmViewing } = await createViewing(server, { kind: 'in_person', location: '' });
    const { calendarUrl } = await confirmViewing({ location: 'Café; gate 2\r\nEND:VEVENT\rX' });
    expect(await (await fetch(calendarUrl)).text()).toContain(
      'LOCATION:Café\\; gate 2\\nEND:VEVENT\\nX',
    );
  });

  test('reminds both members once, an hour before', async () => {
    const { seeker, provider } = await createConfirmedViewing();
    await server.setClock('2027-04-02T13:58:00Z');
    expect(await listMails(seeker, /Reminder/)).toEqual([]);
    await server.setClock('2027-04-02T14:00:00Z');
    await server.setClock('2027-04-02T14:30:00Z');
    for (const member of [seeker, provider])
      expect(await listMails(member, /Reminder/)).toHaveLength(1);
  });

  test('is not replaced by a proposal', async () => {
    const { provider, threadId, proposal } = await createConfirmedViewing();
    await expect(provider.post(`/threads/${threadId}/viewings`, proposal)).rejects.toThrow(
      'viewing_confirmed',
    );
  });

  test.each([
    ['the seeker', ({ seeker, id }) => seeker.post(`/viewings/${id}/cancel`)],
    ['the provider', ({ provider, id }) => provider.post(`/viewings/${id}/cancel`)],
    ['a block', ({ provider, seeker }) => provider.post('/blocks', { userId: seeker.id })],
    ['a deletion', ({ provider }) => deleteUser(server, provider)],
    [
      'a suspension',
      ({ provider }) =>
        queryAsSupport(server, `SELECT support.suspend_account('${provider.id}', 'Scam')`),
    ],
    [
      'a takedown',
      ({ listing }) =>
        queryAsSupport(server, `SELECT support.take_down_listing('${listing.id}', 'Scam')`),
    ],
  ])('is cancelled by %s', async (_cause, cancelViewing) => {
    const viewing = await createConfirmedViewing();
    await cancelViewing(viewing);
    const [mail] = await listMails(viewing.seeker, /cancelled/);
    expect(readCalendar(mail)).toMatch(new RegExp(`UID:${viewing.id}.*STATUS:CANCELLED`, 's'));
    await server.setClock('2027-04-02T14:30:00Z');
    expect(await listMails(viewing.seeker, /Reminder/)).toEqual([]);
    expect((await fetch(viewing.calendarUrl)).status).toBe(404);
  });
});

test("a blocked member does not learn the blocker's time zone", async () => {
  const { seeker, provider, threadId } = await createViewing(server);
  await seeker.post('/blocks', { userId: provider.id });
  expect(await provider.get(`/threads/${threadId}/viewing`)).toEqual({
    viewing: null,
    counterpartTimeZone: null,
  });
});
