import { eraseLateMessages, eraseLateMessagesJob } from '../workflows/accounts/delete-account';
import {
  notifyContactChange,
  notifyContactChangeJob,
} from '../workflows/accounts/notify-contact-change';
import { removeSavedCards, removeSavedCardsJob } from '../workflows/accounts/remove-saved-cards';
import { purgeExpiredAuthRecords } from '../workflows/accounts/sign-in/purge-expired-records';
import { reissueAgreementsJob } from '../workflows/accounts/update-profile';
import { deliverMail, deliverSms, sendMailJob, sendSmsJob } from '../workflows/alerts/delivery';
import {
  publishAccountChange,
  publishAccountChangeJob,
} from '../workflows/alerts/events/publish-change';
import { deliverPush, sendPushJob } from '../workflows/alerts/pushes';
import { reissueOutdatedAgreements } from '../workflows/bookings/agreements/agreements';
import { mailSupportCases } from '../workflows/alerts/mail-support-cases';
import { sweepIdentityChecks } from '../workflows/bookings/identity/poll-identity-check';
import { reviewRequests, reviewRequestsJob } from '../workflows/bookings/review-requests';
import { sweepMissingPayoutAccounts } from '../workflows/bookings/processor/instruments';
import { sweepProcessorEvents } from '../workflows/bookings/processor/processor-events';
import { startDueBookingWork } from '../workflows/bookings/steps/sweep-bookings';
import { sendUnreadReminders } from '../workflows/chat/unread-reminders';
import {
  cancelClosedViewings,
  cancelClosedViewingsJob,
  sendViewingReminders,
} from '../workflows/chat/viewings/arrange-viewings';
import { sweepSpotCounts } from '../workflows/listings/spots';
import { storeListingVisits } from '../workflows/listings/visit-buffer';
import {
  deletePhotoFiles,
  deletePhotoFilesJob,
  eraseUnattachedPhotos,
} from '../workflows/media/erase-photos';
import { flagReusedPhotos, flagReusedPhotosJob } from '../workflows/media/flag-reused-photos';
import { purgeFailedJobs } from '../workflows/operations/purge-failed-jobs';
import { purgeExpiredQuotaUsage } from '../workflows/operations/quotas';
import { unlockAbandonedJobs } from '../workflows/operations/unlock-abandoned-jobs';
import { notifyTakedown, notifyTakedownJob } from '../workflows/people/safety/notify-takedown';
import {
  sendSearchAlerts,
  sendSearchAlertsJob,
} from '../workflows/search/saved-searches/send-search-alerts';
import { sendSearchDigests } from '../workflows/search/saved-searches/send-search-digests';
import { defineJob, type Job, type Sweep } from './job';

export const jobs: Job[] = [
  defineJob(sendMailJob, deliverMail),
  defineJob(sendSmsJob, deliverSms),
  defineJob(sendPushJob, deliverPush),
  defineJob(reviewRequestsJob, reviewRequests),
  defineJob(reissueAgreementsJob, reissueOutdatedAgreements),
  defineJob(notifyTakedownJob, notifyTakedown),
  defineJob(publishAccountChangeJob, (context, { userId }) =>
    context.database.runTransaction((transaction) =>
      publishAccountChange(context, transaction, userId),
    ),
  ),
  defineJob(deletePhotoFilesJob, (context, { mediaIds }) => deletePhotoFiles(context, mediaIds)),
  defineJob(flagReusedPhotosJob, (context, { listingId }) => flagReusedPhotos(context, listingId)),
  defineJob(cancelClosedViewingsJob, cancelClosedViewings),
  defineJob(notifyContactChangeJob, notifyContactChange),
  defineJob(eraseLateMessagesJob, eraseLateMessages),
  defineJob(removeSavedCardsJob, removeSavedCards),
  defineJob(sendSearchAlertsJob, sendSearchAlerts),
];

/** Run in this order. */
export const sweeps: Sweep[] = [
  unlockAbandonedJobs,
  purgeFailedJobs,
  purgeExpiredAuthRecords,
  purgeExpiredQuotaUsage,
  // Before the bookings, because these three decide whether a due payout is held.
  sweepIdentityChecks,
  sweepMissingPayoutAccounts,
  sweepProcessorEvents,
  startDueBookingWork,
  sweepSpotCounts,
  eraseUnattachedPhotos,
  sendSearchDigests,
  storeListingVisits,
  sendUnreadReminders,
  sendViewingReminders,
  mailSupportCases,
];
