import { screen, waitFor } from '@testing-library/react-native';
import { writeValue } from '../../src/helpers/storage/keyValues';
import { open, renderApp } from '../support/app';
import type { Account } from '../support/server';

export const bannerSays = (text: string | RegExp) =>
  waitFor(() =>
    expect(screen.getByTestId('banner')).toHaveTextContent(text, {
      exact: false,
    }),
  );

/** The Map tab, with a ground that was chosen earlier. */
export async function openMap(
  member: Account,
  groundId?: string,
): Promise<void> {
  if (groundId) {
    const value = { chosenId: groundId, recentIds: [groundId] };
    await writeValue(`accounts/${member.profile.id}/preferences/ground`, {
      value,
    });
  }
  await renderApp({ as: member });
  await open('Map');
  await screen.findByTestId('banner');
}
