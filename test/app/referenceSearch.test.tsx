import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '@/domain/language';
import { findReferenceJump } from '@/services/search/scriptureSearch';

import { searchOn } from '../searchDriver';
import { createDevice } from '../testDevice';

describe('a typed reference', () => {
  async function findJump(editionId, input, language = 'en') {
    const device = await createDevice({ editionIds: [editionId] });
    return findReferenceJump(device.services, (await device.getActiveEdition()).edition, input, language);
  }

  it('is offered with its verse', async () => {
    await searchOn(await createDevice(), 'jn 3:16');

    expect(await screen.findByRole('button', { name: 'Go to John 3:16' })).toHaveTextContent(/God so loved/);
  });

  it('offers the chapter when the verse does not exist', async () => {
    await searchOn(await createDevice(), 'jn 3:99');

    expect(await screen.findByRole('button', { name: /^Go to John 3, .*no verse 99/ })).toBeOnTheScreen();
  });

  it.each([
    ['jn 3:16', 'JHN'],
    ['jn 15', 'JHN'],
    ['jn 3:5', 'JON'],
  ])('reads "%s" in Portuguese as the book that has it, %s', async (input, bookId) => {
    expect(await findJump('en-kjv', input, 'pt')).toMatchObject({ bookId });
  });

  it.each(LANGUAGES)('is read in each usual notation with the interface in %s', async (language) => {
    const device = await createDevice();
    const { edition } = await device.getActiveEdition();
    const inputs = ['jn 3:16', 'Joh 3,16', 'João 3.16', 'يوحنا ٣:١٦', '1 Cor 13'];

    const jumps = await Promise.all(
      inputs.map((input) => findReferenceJump(device.services, edition, input, language)),
    );

    expect(jumps).toMatchObject([
      ...Array(4).fill({ bookId: 'JHN', chapter: 3, verse: 16 }),
      { bookId: '1CO', chapter: 13, verse: null },
    ]);
  });

  it("uses the edition's printed numbers", async () => {
    expect((await findJump('en-dra', 'ps 22:1')).passage.text).toMatch(/my shepherd/);
  });

  it('is not offered when the edition lacks the book', async () => {
    expect(await findJump('hr-kok', 'Genesis 1')).toBeNull();
  });
});
