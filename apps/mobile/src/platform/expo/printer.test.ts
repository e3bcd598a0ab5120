import { printAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('resolves when the user cancels', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('<p>Airport bit</p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printer.printHtml('<p>Airport bit</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
