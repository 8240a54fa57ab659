import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type PhonePlatform = 'android' | 'ios';

export interface PhoneBundle {
  platform: PhonePlatform;
  sizeBytes: number;
  /** The bundled modules, relative to the repository root with a leading slash. */
  sources: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string }>;
}

const readJson = <Value>(filePath: string): Value => JSON.parse(readFileSync(filePath, 'utf8')) as Value;

/** Exports the release bundles into a temporary directory and describes them. */
export function exportPhoneBundles(platforms: PhonePlatform[]): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'phone-bundles-'));
  const options = platforms.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  try {
    execFileSync('npx', ['expo', 'export', ...options, '--source-maps', '--output-dir', outputDirectory], {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
    });
    const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    return platforms.map((platform) => {
      const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
      const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
      return { platform, sizeBytes: statSync(bundlePath).size, sources };
    });
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
