import { LOAD_BATCH_SIZE } from '@/database/LiveRecordCache';
import { listLocalDates } from '@/domain/localDate';
import { eraseLocalRecords } from '@/services/auth/localRecords';

import { addReflection, deleteRecord } from '../factories';
import { createDevice } from '../testDevice';

const listDates = async (device) => (await device.services.store.reflectionDates.listValues()).sort();

async function createLoadedDevice() {
  const device = await createDevice({ editionIds: [] });
  const reflection = await addReflection(device, '2027-03-01');
  await listDates(device);
  return { device, reflection };
}

describe('LiveRecordCache', () => {
  it('loads more records than one batch holds', async () => {
    const device = await createDevice({ editionIds: [] });
    const dates = listLocalDates('2020-01-01', LOAD_BATCH_SIZE + 1);
    const reflection = await addReflection(device, dates[0]);
    await device.services.store.transact(async (transaction) => {
      for (const localDate of dates.slice(1))
        await transaction.saveRecord('reflection', localDate, { ...reflection, localDate });
    });

    expect(await listDates(device)).toEqual(dates);
  });

  it('applies a save without reading the table again', async () => {
    const { device } = await createLoadedDevice();
    await addReflection(device, '2027-03-02');
    const fetchRows = jest.spyOn(device.services.store.rows, 'fetch');

    expect(await listDates(device)).toEqual(['2027-03-01', '2027-03-02']);
    expect(fetchRows).not.toHaveBeenCalled();
  });

  it('drops a deleted record', async () => {
    const { device, reflection } = await createLoadedDevice();

    await deleteRecord(device, reflection);

    expect(await listDates(device)).toEqual([]);
  });

  it('drops erased records', async () => {
    const { device } = await createLoadedDevice();

    await eraseLocalRecords(device.services);

    expect(await listDates(device)).toEqual([]);
  });

  it('ignores a write that failed', async () => {
    const { device } = await createLoadedDevice();
    device.hasWriteFault = true;

    await expect(addReflection(device, '2027-03-02')).rejects.toThrow('disk is full');

    expect(await listDates(device)).toEqual(['2027-03-01']);
  });

  it('includes a commit that the load in progress missed', async () => {
    const device = await createDevice({ editionIds: [] });
    let finishLoad;
    jest
      .spyOn(device.services.store.rows, 'fetch')
      .mockReturnValueOnce(new Promise((resolve) => (finishLoad = resolve)));
    void listDates(device);
    await addReflection(device, '2027-03-02');

    const dates = listDates(device);
    finishLoad([]);

    expect(await dates).toEqual(['2027-03-02']);
  });

  it('loads again after a failed load', async () => {
    const device = await createDevice({ editionIds: [] });
    await addReflection(device, '2027-03-01');
    jest.spyOn(device.services.store.rows, 'fetch').mockRejectedValueOnce(new Error('I/O error'));
    await expect(listDates(device)).rejects.toThrow('I/O error');

    expect(await listDates(device)).toEqual(['2027-03-01']);
  });
});
