import { createFakeDatabase } from '@test/fakes/database';
import { createFakeServices } from '@test/fakes/services';
import { fillEveryTable } from '@test/support/every-table';

import { deleteMenu } from '@/database/menu.repository';
import { deleteOrphanedPhotos } from '../delete-orphaned-photos';
import { startServices } from '../start-services';

async function storeMenuPhoto() {
  const { connection, database } = await createFakeDatabase();
  const services = createFakeServices(connection);
  const { fileName } = await services.photos.pickPhoto();
  const { menuId } = await database.runTransaction((transaction) =>
    fillEveryTable(transaction, fileName),
  );
  return { database, services, fileName, menuId };
}

test('start-up deletes only the files that no row refers to', async () => {
  const { services, fileName } = await storeMenuPhoto();
  services.photos.storedFileNames.add('orphan.jpg');

  await startServices(services);

  expect([...services.photos.storedFileNames]).toEqual([fileName]);
});

test('deletes the photo of a deleted menu', async () => {
  const { database, services, menuId } = await storeMenuPhoto();
  await database.runTransaction((transaction) => deleteMenu(transaction, menuId));

  await deleteOrphanedPhotos(database, services.photos);

  expect(services.photos.storedFileNames.size).toBe(0);
});
