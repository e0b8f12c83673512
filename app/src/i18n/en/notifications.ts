export const notifications = {
  channels: {
    news: 'News',
    competitions: 'Competitions',
    incidents: 'Incident updates',
    unsent: 'Unsent work',
  },
  // It is worded an hour before it shows, so it gives no count and no cause.
  unsent: {
    title: 'Unsent work on this phone',
    body: 'It is safe here. Open the app when you have signal to see what is left.',
  },
};
