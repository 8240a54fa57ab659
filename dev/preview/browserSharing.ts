import type { PickedFile, SharedFile, Sharing } from '@/platform/PlatformServices';

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
          : null,
      );
    };
    input.click();
  });
}

export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => window.alert(text),
  shareFile: downloadFile,
  pickFile,
};
