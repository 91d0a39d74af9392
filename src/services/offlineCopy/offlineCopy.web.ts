/** Has the browser keep the app's files, so that it starts with no network. */
export function keepOfflineCopy(onUpdateReady: () => void): void {
  // The worker is part of the export only, and some private windows have none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let current = serviceWorker.controller;
  serviceWorker.addEventListener('controllerchange', () => {
    if (current) onUpdateReady();
    current = serviceWorker.controller;
  });
  // This fails when offline, and the next start tries again.
  serviceWorker
    .register('/service-worker.js')
    .then((registration) => registration.update())
    .catch(() => undefined);
}
