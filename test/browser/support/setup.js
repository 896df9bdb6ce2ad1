import { forgetStack, startStack } from '../../../dev/backend/stack.js';
import { buildWebApp } from '../../../dev/backend/webBuild.js';

/** One real server with the sample network, for all the browser tests. */
export default async function setUp() {
  const name = `linteau_browser_${process.pid}`;
  const stack = await startStack({ name, app: { folder: await buildWebApp() } });
  process.env.LINTEAU_APP_URL = stack.appUrl;
  return async () => {
    await stack.stop();
    await forgetStack(name);
  };
}
