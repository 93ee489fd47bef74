import type { AppDriver } from './app-driver';

export async function chooseFile(app: AppDriver, name: string, text: string) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.press(/^Choose (another )?file$/);
  await (await chooserPromise).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
