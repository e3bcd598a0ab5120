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

describe('the appearance screen', () => {
  it('follows the system by default', async () => {
    await renderApp(await createTestContext(), '/settings/appearance');

    expect(screen.getByRole('radio', { name: 'Match this device' })).toBeChecked();
  });

  it('renders light text once Dark is selected', async () => {
    await renderApp(await createTestContext(), '/settings/appearance');

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#FFFFFF' });
  });

  it('applies the selected appearance to native controls', async () => {
    const testContext = await createTestContext();
    await renderApp(testContext, '/settings/appearance');

    await pressControl('Light', 'radio');

    expect(testContext.services.systemSettings.setAppearance).toHaveBeenLastCalledWith('light');
  });
});
