import { printAsync } from 'expo-print';

import type { Printer } from '../sharing';

// iOS rejects with this code when the user cancels.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  printHtml: (html) =>
    printAsync({ html }).catch((error: Error & { code?: string }) => {
      if (error.code !== CANCELLED_ERROR_CODE) throw error;
    }),
};
