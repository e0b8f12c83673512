import { screen, waitFor } from '@testing-library/react-native';
import { makePdf, uniqueWord } from '../../../testing/pdfFixtures';
import { handover } from '../../__mocks__/device/handover';
import { network } from '../../__mocks__/device/network';
import { answer, press, type } from '../support/forms';
import { edit, kinds, loseReplies } from './kinds';

describe.each(Object.keys(kinds))('%s', (kind) => {
  const { noun, mine, theirs } = kinds[kind];
  const isPublic = ['events', 'contacts', 'documents'].includes(kind);
  const listPath = isPublic ? '/changes' : `/staff/${kind}`;

  test('the editor opens on what is current, and a save undoes nothing of a colleague’s', async () => {
    const [current, typed] = [uniqueWord(), uniqueWord()];
    const { office, path, stored } = await edit(kind, async (office, path) => {
      await waitFor(() =>
        expect(
          network.requests.some(
            (sent) => sent.path === listPath && sent.status,
          ),
        ).toBe(true),
      );
      await office.put(path, { [mine.name]: current });
    });
    expect(screen.getByLabelText(mine.label)).toHaveDisplayValue(current);
    const { edit_version } = await stored();

    await type(mine.label, typed);
    await office.put(path, theirs.change);
    await press('Save');
    await screen.findByText('Changed since you opened it');
    const sent = network.requests.find(({ method }) => method === 'PUT');
    expect(JSON.parse(String(sent.body))).toEqual({
      [mine.name]: typed,
      edit_version,
    });
    expect(screen.root).toHaveTextContent(
      `${theirs.label}It was changed to${theirs.words}Saving keeps this change.`,
      { exact: false },
    );
    expect(screen.getByLabelText(mine.label)).toHaveDisplayValue(typed);
    expect(await stored()).toMatchObject({ [mine.name]: current });

    loseReplies(1);
    await press('Save');
    await screen.findByText(`${noun} saved`);
    expect(await stored()).toMatchObject({
      ...theirs.change,
      [mine.name]: typed,
    });
  });

  test('a save with no answer is not called unsaved, and a delete whose reply is lost is a delete', async () => {
    const typed = uniqueWord();
    const { stored } = await edit(kind);
    await type(mine.label, typed);
    loseReplies();
    await press('Save');
    await screen.findByText('No answer from the server');
    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
    expect(await stored()).toMatchObject({ [mine.name]: typed });

    loseReplies(1);
    await press('Delete');
    const question = await screen.findByRole('heading', {
      name: /^Delete this/,
    });
    await answer(question.props.children, 'Delete');
    await screen.findByText(`${noun} deleted`);
    await expect(stored()).rejects.toThrow('404');
  });

  test('what was typed outlives a colleague’s delete, and is added once though its reply is lost', async () => {
    const typed = uniqueWord();
    const { office, path } = await edit(kind);
    await type(mine.label, typed);
    await office.delete(path);
    await press('Save');
    await screen.findByText('Deleted since you opened it');
    expect(screen.getByLabelText(mine.label)).toHaveDisplayValue(typed);

    if (kind === 'documents') {
      const content = Buffer.from(await makePdf(['Two a day']));
      handover.document = {
        name: 'a.pdf',
        mimeType: 'application/pdf',
        content,
      };
      await press('Choose a PDF');
      await type('What changed', 'Published again');
    }
    loseReplies(1);
    await press(/^(Save|Publish)$/);
    await screen.findByText(`${noun} saved`);
    const all = await office.list(`/staff/${kind}`);
    expect(all.filter((record) => record[mine.name] === typed)).toHaveLength(1);
  });
});
