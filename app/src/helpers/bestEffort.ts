/** For a write that is only repeated or fetched again if the phone is too full for it. */
export async function bestEffort(write: Promise<unknown>): Promise<void> {
  await write.catch(() => undefined);
}
