import { computeSha256 } from './sha256';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));

it('keeps the leading zero of each byte in the hexadecimal digest', async () => {
  expect(await computeSha256(Uint8Array.from([0x61, 0x62, 0x63]))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
