import concurrently from 'concurrently';
import { prepareDevelopmentDatabase } from './prepareDevelopmentDatabase.mjs';

const env = { DATABASE_URL: await prepareDevelopmentDatabase() };

console.log(`API: http://localhost:${process.env.PORT ?? 3000}`);
console.log(`Metro: http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node --watch server/src/index.js', env },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'node dev/scripts/startPreview.mjs', env },
  ],
  { prefix: 'name', prefixColors: ['auto'], killOthersOn: ['failure', 'success'] },
);

try {
  await result;
} catch {
  // concurrently has already printed which command failed.
  process.exitCode = 1;
}
