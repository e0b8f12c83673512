export const notifications = {
  channels: {
    news: 'News',
    competitions: 'Competitions',
    incidents: 'Incident updates',
  },
};
