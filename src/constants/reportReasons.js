/** `description` is shown to the reporter and `label` to the operator. */
export const LABELS_BY_REPORT_REASON = {
  spoiler: { description: 'Spoils a different manga', label: 'Spoiler' },
  nickname: { description: 'Spoiler or abuse in the nickname', label: 'Nickname' },
  abuse: { description: 'Abusive or hateful', label: 'Abuse' },
  spam: { description: 'Spam', label: 'Spam' },
};
