export const READ_BADGE = { label: 'Read', icon: 'check', color: 'success' };
