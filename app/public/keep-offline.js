// Browsers offer service workers only on https and on localhost.
addEventListener('load', () =>
  navigator.serviceWorker?.register('/service-worker.js'),
);
