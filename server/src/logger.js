import pino from 'pino';

// Database errors carry their SQL, bind values and row details, which can hold review text.
export const serializeError = (error) => ({
  type: error.name,
  message: error.message,
  stack: error.stack,
});

export const createLogger = (destination) =>
  pino({ serializers: { err: serializeError } }, destination);
