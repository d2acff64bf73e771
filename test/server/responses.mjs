export const createEmptyResponse = () => new Response(null, { status: 204 });

export const createErrorResponse = (status, code, message = code) =>
  Response.json({ code, message }, { status });

export const createBannedResponse = () =>
  createErrorResponse(403, 'banned', "Your account can't post right now.");
