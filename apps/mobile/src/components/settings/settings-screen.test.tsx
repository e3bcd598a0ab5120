import { createTestContext, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

it('shows the version', async () => {
  await renderApp(await createTestContext(), '/settings');

  expect(screen.getByText(/^Setlight 1\.2\.3 /)).toBeOnTheScreen();
});

it.each([
  ['Source code', 'https://example.com/setlight'],
  ['Report a problem', 'https://example.com/setlight/issues'],
])('links %s to %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp(await createTestContext(), '/settings');

  await pressControl(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('says that recordings are never uploaded', async () => {
  await renderApp(await createTestContext(), '/settings');

  await pressControl('What’s stored where');

  expect(screen.getByText(/never uploads audio/)).toBeOnTheScreen();
});
