import type {ErrorCode} from './api.gen';

/** A failed request. The code is `network` when no API response arrived. */
export interface ApiError {
  code: ErrorCode | 'network';
}

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Record<ApiError['code'], string> = {
  network: 'Can’t reach Sweatproof. Check your connection and try again.',
  invalid_request:
    'That didn’t go through. Check what you entered and try again.',
  text_blank: 'Write something first.',
  text_too_long: 'That’s too long. Shorten it and try again.',
  invalid_image: 'That photo can’t be used. Try another one.',
  invalid_emoji: 'That can’t be used as a reaction.',
  capture_time_invalid: 'That photo wasn’t taken during the selfie check.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  sign_in_refused: 'Sign-in didn’t work. Please try again.',
  account_suspended:
    'Your account has been suspended. Contact us if you think this is a mistake.',
  forbidden: 'You’re not allowed to do that.',
  not_found: 'No longer available',
  invite_invalid: 'That code doesn’t match a league. Check it and try again.',
  invite_expired:
    'That code has expired. Ask the league’s owner for a new one.',
  league_full: 'That league is full.',
  member_removed: 'You were removed from this league, so you can’t rejoin.',
  league_limit_reached:
    'You can be in up to 50 leagues. Leave one to make room.',
  profile_incomplete: 'Add your name to your profile first.',
  session_active: 'You already have a workout in progress.',
  goal_met: 'You’ve met this week’s goal, and extra workouts are off.',
  request_window_closed: 'It’s too late to ask for a selfie.',
  request_not_allowed: 'You can’t ask for this selfie.',
  upload_too_late: 'The deadline passed before your selfie arrived.',
  review_not_allowed: 'Someone else is reviewing this selfie.',
  already_reviewed: 'This selfie has already been reviewed.',
  reaction_limit_reached: 'A message can have up to 30 different reactions.',
  week_not_markable: 'Only this week and the next four can be marked as away.',
  payload_too_large: 'That photo is too big. The limit is 10 MB.',
  rate_limited: 'Too many tries. Wait a little and try again.',
  socket_limit_reached: 'You’re signed in on too many devices.',
  internal: GENERIC_MESSAGE,
  unavailable: 'Sweatproof is having trouble. Please try again in a moment.',
};

const TEMPORARY_CODES: ApiError['code'][] = [
  'network',
  'rate_limited',
  'internal',
  'unavailable',
];

export const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  Object.keys(MESSAGES).includes(String(error.code));

export const hasErrorCode = (error: unknown, code: ApiError['code']) =>
  isApiError(error) && error.code === code;

/** Whether the same request may succeed later. */
export const isTemporaryError = (error: unknown) =>
  isApiError(error) && TEMPORARY_CODES.includes(error.code);

/** What to tell the user about any thrown value. */
export const describeError = (error: unknown) =>
  isApiError(error) ? MESSAGES[error.code] : GENERIC_MESSAGE;
