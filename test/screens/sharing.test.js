import { addFlat } from '../support/records.js';
import { openApp, sees, tap } from './support/openApp.js';

test('with no signal, a manager shares a draft, and is told that it does not show yet', async () => {
  const { device } = await openApp({ furnish: (manager) => addFlat(manager, { title: 'Graslin' }) });
  await tap(/^Properties/, /button|tab/);
  await tap(/Graslin/);
  await sees('Not shared');
  device.fault = 'offline';
  await tap(/^Sharing/);
  await tap(/^Partners and groupings/);
  await sees('Pending sync');
  await sees('Shown only while available or under offer, with an active mandate');
});
