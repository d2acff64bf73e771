/** Returns an id that is unique on this device. It is not suitable as a secret. */
export const createLocalId = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
