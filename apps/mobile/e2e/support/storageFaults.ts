import type { Device } from './Device';

/** Makes reads of `table` hang or fail, also after a restart. A hang blocks every later statement. */
export async function injectReadFault(
  { page }: Device,
  table: string,
  fault: 'hang' | 'error',
) {
  await page.evaluate(
    entries => {
      Object.assign(sessionStorage, entries);
    },
    {
      sqliteFault: fault,
      sqliteFaultFragment: `from "${table}"`,
    },
  );
}
