import { folderFiles } from './adapters/folder-files';
import { smsGateway } from './adapters/sms-gateway';
import { smtpMail } from './adapters/smtp-mail';
import { createServer, listen } from './server';
import { releaseSettings, settingsOrExit } from './settings';

const settings = settingsOrExit(releaseSettings);
const server = await createServer(settings, {
  sms: smsGateway(settings),
  mail: smtpMail(settings),
  files: folderFiles(settings.FILES_FOLDER),
  clock: { now: () => new Date() },
});
await listen(server);
