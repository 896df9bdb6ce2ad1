import { createDatabaseDump } from './databaseDump.js';
import { createFileTransfer } from './fileTransfer.js';
import { createGuard } from './guard.js';
import { createHttpGateway } from './http.js';
import { createImageGateway } from './images.js';
import { createInboxGateway } from './inbox.js';
import { createMailGateway } from './mail.js';
import { openMediaStore } from './mediaStore.js';
import { createPdfGateway } from './pdf.js';
import { createSmsGateway } from './sms.js';

/** The server's ways to the outside. Features get them as `ctx.gateways`. */
export async function createGateways(settings) {
  const guard = createGuard(settings);
  const http = createHttpGateway(guard);
  return {
    guard,
    http,
    fileTransfer: createFileTransfer(guard),
    mail: createMailGateway(settings, guard),
    inbox: createInboxGateway(guard),
    sms: createSmsGateway(http),
    images: createImageGateway(),
    pdf: createPdfGateway(),
    databaseDump: createDatabaseDump(settings),
    media: await openMediaStore(settings),
  };
}
