// What a browser's first script needs of the contract. None of these files may import zod.
export { codeRules } from '../accounts/code-rules';
export { accountRefusals } from '../accounts/refusals';
export { meetsMinimumStay, sumRent } from '../bookings/rent-schedule';
export { DISPUTE_WINDOW_HOURS, isPaidState } from '../bookings/transitions';
export { chatRefusals } from '../chat/refusals';
export { SOCKET_PATH, SOCKET_PROTOCOL } from '../chat/socket-constants';
export { buildMessageAlert } from '../chat/wording';
export { hasAddress, splitAtAddressBreaks } from '../core/address-breaks';
export {
  countDaysBetween,
  formatCalendarDate,
  formatDateRange,
  getDateInZone,
} from '../core/dates';
export { formatMoney } from '../core/format-money';
export { coreRefusals } from '../core/refusals';
export { estimateMoveMiles } from '../discovery/estimate-move-miles';
export { searchRadii, skipPastDays } from '../discovery/filter-rules';
export { findCoveringDates, listShownDates } from '../listings/availability';
export { toCardPhotoUrl } from '../listings/card-photo-url';
export { amenityLabels, genderRestrictionLabels, roomTypeLabels } from '../listings/option-labels';
export { appendPerSpot, formatListingAmount, formatOpenSpots } from '../listings/wording';
