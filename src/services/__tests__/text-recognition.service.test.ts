import { layOutMenu } from '@test/support/menu-layout';

import type * as serviceModule from '../text-recognition.service';

const PHOTO_URI = 'file:///photos/menu.jpg';

/** Loads the service against a native module that Expo either provides or, for null, lacks. */
function loadService(nativeModule: { recognizeLines: jest.Mock } | null) {
  jest.resetModules();
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => nativeModule }));
  return jest.requireActual<typeof serviceModule>('../text-recognition.service')
    .nativeTextRecognitionService;
}

test('parses the lines that the native module recognises in the photo', async () => {
  const recognizeLines = jest.fn().mockResolvedValue(layOutMenu('Latte 4.50'));

  const candidates = await loadService({ recognizeLines }).recognizePrices(PHOTO_URI);

  expect(recognizeLines).toHaveBeenCalledWith(PHOTO_URI);
  expect(candidates).toEqual([{ name: 'Latte', priceCents: 450, confidence: 1 }]);
});

test('rejects when the native module is not linked', async () => {
  await expect(loadService(null).recognizePrices(PHOTO_URI)).rejects.toThrow('not linked');
});

test('rejects when the native module fails', async () => {
  const error = new Error('uri must refer to a readable image');
  const service = loadService({ recognizeLines: jest.fn().mockRejectedValue(error) });

  await expect(service.recognizePrices(PHOTO_URI)).rejects.toBe(error);
});
