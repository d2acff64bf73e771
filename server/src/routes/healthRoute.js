export const addHealthRoute = (router, { database }) => {
  router.get('/health', async (request, response) => {
    await database.sequelize.query('SELECT 1');
    response.json({ status: 'ok' });
  });
};
