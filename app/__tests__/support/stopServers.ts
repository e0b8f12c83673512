export default async function stopServers() {
  await Promise.all(standIns.map((server) => server.stop()));
}
