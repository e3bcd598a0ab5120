import { getControl } from '../support/controls';
import { composeExportMail, readAttachment } from '../support/export';
import { expect, test } from '../support/fixtures';

/** Returns the name of each set list, followed by its titles. */
function parseSetLists(libraryText: string) {
  const [, setListSection] = libraryText.split(/^(?:SET LISTS|JOKES)\n=+$/m);
  return setListSection.split(/^-+$/m).map((entry) => {
    const [name] = entry.trim().split('\n');
    return [name, ...[...entry.matchAll(/^\d+\. (.+) \(/gm)].map((match) => match[1])];
  });
}

test('acceptance 12: the composer has two attachments, and the text lists every set list', async ({ page }) => {
  await page.goto('/settings/export?sample=typical');

  await composeExportMail(page, 'booker@example.com');

  const composer = getControl(page, 'Mail composer', 'dialog');
  await expect(composer).toContainText('To: booker@example.com');
  await expect(composer.getByRole('link')).toHaveText([/\.txt$/, /\.csv$/]);
  expect(parseSetLists(await readAttachment(page, /\.txt$/))).toEqual([
    ['Tight five', 'Airport bit', 'Dad learns voice texting'],
    [
      'Club ten',
      'Airport bit',
      'Landlord’s nephew',
      'Self-checkout',
      'Dog DNA test',
      'Dad learns voice texting',
      'Smoke alarm at 3 a.m.',
      'Gym cancellation',
    ],
    ['New stuff', 'Self-checkout', 'Gym cancellation', 'Group chat', 'Landlord’s nephew'],
    ['Corporate', 'Dad learns voice texting', 'Destination wedding', 'Password rules', 'Jury duty'],
  ]);
});
