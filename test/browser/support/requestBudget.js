const MAX_READS = 3;

/** Gives a function that lists the taps after which the app read more than a screen may need to open. Photos do not count. */
export async function watchRequestBudget(page) {
  const taps = [{ reads: new Set(), wrote: true }];
  await page.exposeFunction('noteTap', (label) => void taps.push({ label, reads: new Set() }));
  await page.addInitScript(() => {
    for (const type of ['pointerdown', 'input'])
      window.addEventListener(type, ({ target }) => window.noteTap(target.closest('[aria-label]')?.ariaLabel), true);
  });
  page.on('request', (request) => {
    const [, path] = /\/api\/(?!media)(.*)/.exec(request.url()) ?? [];
    if (path && request.method() === 'GET') taps.at(-1).reads.add(path);
    else if (path) taps.at(-1).wrote = true;
  });
  return () =>
    taps
      .filter(({ reads, wrote }) => !wrote && reads.size > MAX_READS)
      .map(({ label, reads }) => `${label}: ${[...reads].join(' ')}`);
}
