import type {Page} from '@playwright/test';
import type {Scene} from '../scene';

async function showWriteFailure(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.tallyjar.store.dispatch({
      type: 'storage/writeFailureChanged',
      payload: true,
    }),
  );
}

function createDamagedStorageScene(
  name: string,
  values: Record<string, string>,
): Scene {
  return {
    name,
    options: {sample: true},
    async prepare(page, {restart, t}) {
      await page.evaluate(
        entries => window.tallyjar.services.storage.setMany(entries),
        values,
      );
      await restart();
      await page.getByText(t('recovery.title')).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createDamagedStorageScene('corrupt', {'entries/0': '{'}),
  createDamagedStorageScene('newer-format', {
    manifest: '{"formatVersion":999}',
  }),
  {name: 'write-failed', options: {sample: true}, prepare: showWriteFailure},
  {
    name: 'write-failed-dialog',
    async prepare(page, {navigate, t}) {
      await navigate('DebtEditor');
      await showWriteFailure(page);
      await page.getByRole('textbox').first().fill('Sam');
      await page.getByRole('button', {name: t('common.actions.close')}).click();
    },
  },
  {
    name: 'crash',
    async prepare(page, {errors, navigate, t}) {
      // The screen throws without its required params.
      await navigate('AccountDetail');
      await page.getByText(t('recovery.crashTitle')).waitFor();
      // React logs the error that the boundary caught.
      errors.length = 0;
    },
  },
];
