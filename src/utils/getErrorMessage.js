const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGES_BY_CODE = {
  no_connection: "You're offline. Try again when you're connected.",
  timeout: 'The connection is too slow right now. Please try again.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  banned: "Your account can't post right now.",
  invalid_request: "That couldn't be accepted. Check what you typed.",

  manga_not_found: 'This title is no longer in the catalog.',
  review_not_found: 'That review was removed.',
  review_removed: "An operator removed this review, so it can't be posted again.",
  recovery_code_not_found: "That code doesn't match an account. Check it and try again.",

  already_requested: 'Already requested',
  too_many_pending_requests: "You have 100 requests waiting. We'll get to those first.",

  anime_export: "That's an anime list. Export your manga list from MyAnimeList instead.",
  empty_list: 'There are no titles in that list.',
  damaged_file: "That file is damaged or isn't a list we know. Try exporting it again.",
  file_not_utf8: "We can't read that file's text. In your spreadsheet, save it as CSV UTF-8.",
  title_column_missing: 'That file has no "title" column. You can paste the titles instead.',
  too_many_rows: 'That list has more than 20,000 titles. Split it and import each part.',
  payload_too_large: 'That list is too big. Files can be up to 20 MB, and pasted text up to 1 MB.',

  operator_required: 'Only operators can do that.',
  target_is_operator: "That can't be done to an operator.",
  user_not_found: 'That account no longer exists.',
  request_decided: 'This request has already been decided.',
  request_not_found: 'This request no longer exists.',
  duplicate_manga: 'The catalog already has this title by this author.',
  manga_has_readers: "This title has readers, so it can't be deleted.",
};

/** Returns the user-facing wording for an ApiError's `code`. */
export const getErrorMessage = (code) => MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
