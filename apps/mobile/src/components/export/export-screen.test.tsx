import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

async function createLibraryContext() {
  const testContext = await createTestContext();
  const jokeIds = createJokesWithTitles(testContext.database, ['Gym', 'Toast']);
  return { ...testContext, setListId: createSetListWithJokes(testContext.database, jokeIds).id };
}

async function renderExportScreen() {
  const testContext = await createLibraryContext();
  await renderApp(testContext, '/settings/export');
  return testContext;
}

async function composeMail(recipient: string) {
  await enterText('Send to', recipient);
  await pressControl('Write the e-mail');
}

it('opens the composer for an address with spaces, capitals and a plus sign', async () => {
  const { services } = await renderExportScreen();

  await composeMail(' Me+sets@Example.co.uk ');

  expect(services.mailComposer.composeMail.mock.lastCall).toMatchObject([
    {
      recipient: 'me+sets@example.co.uk',
      attachmentUris: [expect.stringMatching(/\.txt$/), expect.stringMatching(/\.csv$/)],
    },
  ]);
});

it('refuses an incomplete address beside the field', async () => {
  const { services } = await renderExportScreen();

  await composeMail('me@');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
  expect(services.mailComposer.composeMail).not.toHaveBeenCalled();
});

it('remembers the address', async () => {
  const testContext = await renderExportScreen();
  await composeMail('me@example.com');

  await screen.unmount();
  await renderApp(testContext, '/settings/export');

  expect(screen.getByLabelText('Send to')).toHaveDisplayValue('me@example.com');
});

it('does not claim that the mail was sent', async () => {
  await renderExportScreen();

  await composeMail('me@example.com');

  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
});

it('points to the share sheet when the composer fails', async () => {
  const { services } = await renderExportScreen();
  services.mailComposer.composeMail.mockRejectedValue(new Error('No mail account is configured'));

  await composeMail('me@example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/Share each file below/);
});

it.each([
  [/^Share the text file/, 'text/plain'],
  [/^Share the CSV/, 'text/csv'],
])('shares one file from %s', async (name, mimeType) => {
  const { services } = await renderExportScreen();

  await pressControl(name);

  expect(services.shareSheet.shareFile.mock.calls).toMatchObject([[{ mimeType }]]);
});

it('reports a file that cannot be written', async () => {
  const { services } = await renderExportScreen();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(services.cacheFiles, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await composeMail('me@example.com');

  expect(screen.getByText('Couldn’t export. Check that this device has free space.')).toBeOnTheScreen();
});

it('has nothing to export from an empty library', async () => {
  await renderApp(await createTestContext(), '/settings/export');

  expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
});

describe('one set list', () => {
  async function openShareMenu() {
    const testContext = await createLibraryContext();
    await renderApp(testContext, `/set-lists/${testContext.setListId}`);
    await pressControl('Share set list');
    return testContext.services;
  }

  it('is shared as text', async () => {
    const { shareSheet } = await openShareMenu();

    await pressControl('Share as text');

    expect(shareSheet.shareText).toHaveBeenCalledWith('Tight five\n2 bits · 2:00\n\n1. Gym (1:00)\n2. Toast (1:00)');
  });

  it('is printed', async () => {
    const { printer } = await openShareMenu();

    await pressControl('Print');

    expect(printer.printHtml).toHaveBeenCalledWith(expect.stringMatching(/Tight five.*Gym.*Toast/s));
  });
});
