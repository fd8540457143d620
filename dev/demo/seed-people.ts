import type { Context } from '../../server/src/context';
import { updateProfile } from '../../server/src/workflows/accounts/update-profile';
import { storePhoto } from '../../server/src/workflows/media/store-photo';
import { hashNewPassword } from '../../server/src/workflows/accounts/passwords/password-hashing';
import { bookingPlans, type BookingPlan } from './booking-plans';
import { getRelativeDate, IdIndex } from './demo-state';
import { renderPortrait } from './illustrations/portraits';
import { readPersonRows, type PersonRow } from './read-demo-csv';
import { DEMO_PASSWORD, DEMO_PHONE } from './test-logins';
import { shiftContext } from './timeline';

/** These people's cards show the dates of their own request, or their teammate's. */
const plansByName: Record<string, BookingPlan> = {
  'Ana Ribeiro': bookingPlans.unsigned,
  'Priya Nair': bookingPlans.unsigned,
  'Lucía Fernández': bookingPlans.requested,
  'Dev Malhotra': bookingPlans.offered,
  'Noor Haddad': bookingPlans.processing,
};

async function insertAccount(
  context: Context,
  person: PersonRow,
  passwordHash: string,
): Promise<string> {
  const mailbox = person.name
    .normalize('NFD')
    .replace(/\p{M}| .*/gu, '')
    .toLowerCase();
  const isPhoneOnly = mailbox === 'kenji';
  const hasSchoolBadge = person.badges.includes('school');
  const { id } = await context.database.queryRow<{ id: string }>(
    `INSERT INTO users
       (name, email, phone, password_hash, school_email, confirmed_school, id_status,
        onboarded_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)
     RETURNING id`,
    [
      person.name,
      isPhoneOnly ? null : `${mailbox}@semestay.example`,
      isPhoneOnly ? DEMO_PHONE : null,
      passwordHash,
      hasSchoolBadge ? `${mailbox}@campus.example` : null,
      hasSchoolBadge ? person.town.school : null,
      person.badges.includes('id') ? 'verified' : 'none',
      context.clock.now(),
    ],
  );
  return id;
}

export async function seedPeople(context: Context): Promise<IdIndex> {
  const passwordHash = await hashNewPassword(DEMO_PASSWORD);
  const entries = readPersonRows().map(async (person, index): Promise<[string, string]> => {
    const userId = await insertAccount(
      shiftContext(context, -150 - index * 9),
      person,
      passwordHash,
    );
    const portrait = await storePhoto(
      context,
      userId,
      await renderPortrait(person.hairStyle, index),
    );
    const [startDay, endDay] = plansByName[person.name]?.days ?? [14 + index, 140 + index * 3];
    await updateProfile(context, userId, {
      photoUrl: portrait.url,
      bio: person.bio,
      quiz: person.quiz,
      showQuizAnswers: index % 3 !== 0,
      school: person.badges.includes('school') ? person.town.school : null,
      lookingForRoommates: person.budget !== null,
      roommateCity: person.town.city,
      roommateBudgetCents: person.budget,
      roommateFrom: getRelativeDate(context, startDay),
      roommateTo: getRelativeDate(context, endDay),
    });
    return [person.name, userId];
  });
  return new IdIndex(await Promise.all(entries));
}
