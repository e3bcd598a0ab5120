import { createTestContext, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

it('follows the system by default', async () => {
  await renderApp(await createTestContext(), '/settings/appearance');

  expect(screen.getByRole('radio', { name: 'Match this device' })).toBeChecked();
});

it('draws light text once Dark is selected', async () => {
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
