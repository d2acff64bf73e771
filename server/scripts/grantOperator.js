import { grantOperatorRole } from '../src/services/accounts.js';
import { isUuid } from '../src/utils/text.js';
import { runScript } from './runScript.js';

await runScript(async (database) => {
  const [userId = ''] = process.argv.slice(2);
  if (!isUuid(userId)) {
    throw new Error(
      `userId must be a UUID, received "${userId}". Usage: npm run operator:grant -- <userId>`,
    );
  }
  await grantOperatorRole(database, userId);
  console.log(`User ${userId} is now an operator.`);
});
