import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. iOS rejects when it is closed without printing. */
export async function printPage(html) {
  await printAsync({ html }).catch((error) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
