import { buildPolishPrompt, POLISH_INSTRUCTIONS } from '@/domain/brief/polish';
import { createPolishService } from '../polish.service';

test('passes the module only the fixed instructions, the text and the figures', async () => {
  const respond = jest.fn(async () => 'Our rate is 1.50%.');

  await createPolishService({ respond }).polishBrief('We pay 1.50%.', ['1.50%']);

  expect(respond.mock.calls).toEqual([
    [POLISH_INSTRUCTIONS, buildPolishPrompt('We pay 1.50%.', ['1.50%'])],
  ]);
});

test.each([
  ['ERR_POLISH_OFFLINE', 'OFFLINE'],
  ['ERR_POLISH_QUOTA', 'QUOTA'],
  ['ERR_POLISH_REFUSED', 'REFUSED'],
  ['ERR_POLISH_UNAVAILABLE', 'UNAVAILABLE'],
  [undefined, 'UNAVAILABLE'],
])('maps the error code %s to %s', async (code, failure) => {
  const respond = () => Promise.reject(Object.assign(new Error('Native error'), { code }));

  const response = createPolishService({ respond }).polishBrief('Hello', []);

  await expect(response).rejects.toMatchObject({ failure });
});

test.each([true, false])('reports the module’s availability of %s', async (isAvailable) => {
  const service = createPolishService({ isAvailable: async () => isAvailable });

  expect(await service.isAvailable()).toBe(isAvailable);
});

test('is unavailable without the module', async () => {
  expect(await createPolishService(null).isAvailable()).toBe(false);
});

test('rejects a request without the module', async () => {
  const response = createPolishService(null).polishBrief('Hello', []);

  await expect(response).rejects.toMatchObject({ failure: 'UNAVAILABLE' });
});
