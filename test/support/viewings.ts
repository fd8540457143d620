import { addHours } from 'date-fns/addHours';
import { createListing } from './listings';
import type { TestServer } from './test-server';
import { createUser } from './users';

/** A thread between a provider in Ann Arbor and a seeker in India. */
export async function createListingThread(server: TestServer, listingOverrides = {}) {
  const provider = await createUser(server, { name: 'Maya Chen' });
  const seeker = await createUser(server, { name: 'Priya Nair' });
  await seeker.put('/me/time-zone', { timeZone: 'Asia/Kolkata' });
  const listing = await createListing(provider, listingOverrides);
  const { id: threadId } = await seeker.post('/threads', { listingId: listing.id });
  return { provider, seeker, listing, threadId };
}

/** At the test start time, the times are 11:00 AM in Ann Arbor on Apr 2 and Apr 3. */
export function buildViewingProposal(server: TestServer) {
  const hourStart = new Date(server.context.clock.now()).setUTCMinutes(0, 0, 0);
  return {
    kind: 'video',
    location: 'https://meet.example/room',
    times: [24, 48].map((hours) => addHours(hourStart, hours).toISOString()),
  };
}

/** A proposal by the seeker. */
export async function createViewing(server: TestServer, overrides = {}, listingOverrides = {}) {
  const thread = await createListingThread(server, listingOverrides);
  const proposal = { ...buildViewingProposal(server), ...overrides };
  const { id } = await thread.seeker.post(`/threads/${thread.threadId}/viewings`, proposal);
  const confirmViewing = (choice = {}) =>
    thread.provider.post(`/viewings/${id}/confirm`, { startsAt: proposal.times[0], ...choice });
  return { ...thread, id, proposal, confirmViewing };
}
