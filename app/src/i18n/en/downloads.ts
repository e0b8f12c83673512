export const downloads = {
  progress: (received: string, total: string): string =>
    `${received} of ${total}`,
  statuses: {
    waiting: 'Waiting its turn',
    waiting_for_wifi: 'Waiting for Wi-Fi',
    running: 'Downloading',
    interrupted: 'No signal. It goes on by itself',
    failed: 'Not saved',
  },
  problems: {
    no_space:
      'There is not enough space on this phone. Free some and try again.',
    damaged: 'The file arrived damaged. Try again, or on another network.',
    gone: 'The federation has changed or removed this file. Refresh and try again.',
    refused: 'The server would not send this file. Check your membership.',
    server: 'The server has a problem. Try again later.',
  },
};
