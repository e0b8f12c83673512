import { dayIn, formatDay, instantAt } from '@hunting/core/dates';
import { addMonths, monthOf } from '@hunting/core/events';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { handover } from '../../__mocks__/device/handover';
import { strings } from '../../src/i18n';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  reopenApp,
  restartApp,
} from '../support/app';
import { answer, chooseOption, pickDate, press, type } from '../support/forms';
import { guest, staff } from '../support/server';

const ZONE = 'Europe/Madrid';

describe('the calendar', () => {
  test('shows an event on each of its days, filters it, and keeps it offline', async () => {
    // Further back than any demo event.
    const month = addMonths(monthOf(dayIn(ZONE)), -9);
    const goToMonth = async () => {
      for (let step = 0; step < 9; step += 1) await press('Previous month');
    };
    await renderApp();
    await goToMonth();
    await screen.findByText('No events this month.');

    await (
      await staff()
    ).post('/events', {
      title: 'Night count',
      category: 'other',
      place: 'North ridge',
      description: 'Bring a lamp.',
      starts_at: instantAt(ZONE, `${month}-10`, '00:30'),
      ends_at: instantAt(ZONE, `${month}-11`, '06:00'),
    });
    await reopenApp();
    await screen.findByText('Night count');
    expect(
      screen
        .getAllByRole('radio', { name: /1 event$/ })
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(
      ['10', '11'].map(
        (day) => `${formatDay(`${month}-${day}`, 'dddd D MMMM')}, 1 event`,
      ),
    );

    await press('Meeting', 'radio');
    await screen.findByText('No events this month.');

    await goOffline();
    await restartApp();
    await screen.findByText(/^Offline, last updated /);
    await goToMonth();
    await press('Night count');
    expect(await screen.findByText('Bring a lamp.')).toBeOnTheScreen();
  });

  test('an event has no link to a competition that is still a draft', async () => {
    const office = await staff();
    const [{ id: _, ...model }] = await office.list('/staff/competitions');
    const draft = await office.post('/competitions', {
      ...model,
      title: 'Draft cup',
      status: 'draft',
    });
    const event = await office.post('/events', {
      title: 'Cup day',
      category: 'competition',
      description: 'Details follow.',
      starts_at: '2001-05-04T10:00:00Z',
      ends_at: '2001-05-04T12:00:00Z',
      competition_id: draft.id,
    });
    await renderApp();
    await open('EventDetail', { id: event.id });
    await screen.findByText('Details follow.');
    expect(screen.queryByText(strings.events.openCompetition)).toBeNull();

    await office.put(`/competitions/${draft.id}`, { ...draft, status: 'open' });
    await reopenApp();
    await screen.findByText(strings.events.openCompetition);
    await office.delete(`/competitions/${draft.id}`);
  });

  test('offers Retry, not an empty month, when nothing was ever loaded', async () => {
    await goOffline();
    await renderApp();
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('No events this month.')).not.toBeOnTheScreen();
  });

  test('staff add an event by the federation’s clock, and lose nothing to a failed save or Back', async () => {
    const year = new Date().getFullYear() + 3;
    await renderApp({ as: await staff() });
    await open('StaffEvents');
    await press('New event');
    await type('Title', 'Winter assembly');
    await chooseOption('Category', 'Season date');
    await pickDate('Starts, date', new Date(year, 0, 15));
    await pickDate('Ends, date', new Date(year, 0, 14));
    await press('Save');
    await screen.findByText('The end cannot be before the start');

    await press('Back');
    await answer('Discard your changes?', 'Keep editing');
    await pickDate('Ends, date', new Date(year, 0, 16));
    await goOffline();
    await press('Save');
    await screen.findByText('Connection required');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Winter assembly',
    );

    await goOnline();
    await press('Save');
    await screen.findByRole('button', { name: 'Winter assembly' });
    const saved = (await guest.list('/events')).find(
      ({ title }) => title === 'Winter assembly',
    );
    expect(saved.category).toBe('season_date');
    expect(Date.parse(saved.starts_at)).toBe(Date.UTC(year, 0, 15, 8));
  });
});

describe('the directory', () => {
  const canOpen = jest.mocked(Linking.canOpenURL);
  const openUrl = jest.mocked(Linking.openURL);

  async function openDirectory({ canCall = true } = {}) {
    canOpen.mockResolvedValue(canCall);
    openUrl.mockReset().mockResolvedValue(true);
    await renderApp();
    await press('Directory', 'tab');
  }

  test('acceptance check 10: Call opens the dialler with the stored E.164 number', async () => {
    await openDirectory();
    await screen.findByText('999 00 00 01');
    await press('Call Demo head office');
    await press('Call Emergency');
    expect(openUrl.mock.calls).toEqual([['tel:+34999000001'], ['tel:112']]);
  });

  test('a device that cannot call offers only Copy', async () => {
    await openDirectory({ canCall: false });
    await press('Copy the number of Demo head office');
    await screen.findByText('Number copied');
    expect(handover.clipboard).toBe('+34999000001');
    expect(
      screen.queryByRole('button', { name: /^Call / }),
    ).not.toBeOnTheScreen();
  });

  test('a dialler that fails to open leaves the number on screen', async () => {
    await openDirectory();
    openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await press('Call Demo head office');
    expect(
      await screen.findByText('The number is 999 00 00 01.'),
    ).toBeOnTheScreen();
  });

  test('staff type a number as people write it, and search ignores accents', async () => {
    await renderApp({ as: await staff() });
    await open('StaffContacts');
    await press('New contact');
    await type('Name', 'Guardería de Montaña');
    await type('Phone number', '999 00 00');
    await press('Save');
    await screen.findByText(/Enter one whole phone number/);
    await type('Phone number', '(+34) 999-000-077');
    await press('Save');
    await screen.findByText('999 00 00 77');

    await type('Search by name', 'guarderia MONTANA');
    await waitFor(() =>
      expect(screen.queryByText('Demo head office')).not.toBeOnTheScreen(),
    );
    await press('Guardería de Montaña');
    await press('Delete');
    await answer('Delete this contact?', 'Delete');
    expect(
      await screen.findByText('No contact has that name'),
    ).toBeOnTheScreen();
  });
});
