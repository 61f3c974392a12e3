import { startExpo } from '../scripts/expo-cli';
import { createApp } from '../server/src/app';
import { chores } from '../server/src/chores';
import { startJobs, type Dependencies } from '../server/src/platform';
import { waitForFirstPage } from './app-server';
import { prepareDatabase } from './database';
import { localNetworkAddress, portFromSetting } from './ports';
import { DATABASE_URL } from './postgres';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample/logins';
import { StartProblem } from './start-problem';
import { terminalMailer, terminalSms } from './terminal-senders';

function welcome(appUrl: string, phoneUrl: string): string {
  const logins = Object.entries(SAMPLE_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(12)} ${email}`,
  );
  return `
Stewardry is ready. Ctrl-C ends it.

  In a browser  ${appUrl}
  On a phone    join this computer's network, and open ${phoneUrl} in Expo Go for SDK 55

Sample logins, all with the password ${SAMPLE_PASSWORD}
${logins.join('\n')}

Mail and SMS appear here.`;
}

async function start(): Promise<void> {
  const apiPort = await portFromSetting('PORT', 3000);
  const appPort = await portFromSetting('APP_PORT', 8081);
  const networkAddress = localNetworkAddress();
  const dependencies: Dependencies = {
    db: await prepareDatabase(DATABASE_URL),
    mail: terminalMailer,
    sms: terminalSms,
    clock: { now: () => new Date() },
    publicUrl: `http://localhost:${appPort}`,
  };

  const otherOrigins = ['127.0.0.1', networkAddress].map((host) => `http://${host}:${appPort}`);
  const app = await createApp({ ...dependencies, otherOrigins, logger: { level: 'warn' } });
  await app.listen({ host: process.env.HOST || '0.0.0.0', port: apiPort });
  await startJobs(dependencies, chores, app.log);

  const expo = startExpo(['start', '--port', String(appPort)], {
    EXPO_PUBLIC_SERVER_PORT: String(apiPort),
    EXPO_PUBLIC_SERVER_URL: `http://${networkAddress}:${apiPort}`,
  });
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  await waitForFirstPage(expo, dependencies.publicUrl);
  expo.on('exit', (code) => process.exit(code));
  console.log(welcome(dependencies.publicUrl, `exp://${networkAddress}:${appPort}`));
}

await start().catch((error: unknown) => {
  console.error(error instanceof StartProblem ? error.message : error);
  process.exit(1);
});
