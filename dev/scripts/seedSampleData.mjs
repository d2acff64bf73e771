import { createDatabase } from '../../server/src/database/createDatabase.js';
import { loadSampleData } from '../sampleData/loadSampleData.mjs';
import { prepareDevelopmentDatabase } from './prepareDevelopmentDatabase.mjs';

const database = createDatabase(await prepareDevelopmentDatabase());
await loadSampleData(database);
await database.sequelize.close();
console.log('The sample data is loaded.');
