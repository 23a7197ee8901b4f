import type { ExportRequest, FileSystem, ShareSheet } from '@dotori/mobile/src/device';
import { getExportFileName } from '@dotori/mobile/src/device/exportFileName';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

export function createShareSheet(fileSystem: FileSystem): ShareSheet {
  const createDownloadLink = (request: ExportRequest) =>
    createElement('a', {
      textContent: 'Download',
      href: fileSystem.getUri(request.path),
      download: getExportFileName(request),
    });

  return {
    share: (request) =>
      new Promise((resolve) => {
        const dialog = createElement('dialog', { ariaLabel: 'Share sheet', lang: 'en' });
        dialog.style.cssText =
          'display: grid; gap: 16px; box-sizing: border-box; width: 100%; max-width: 480px; margin-bottom: 0; ' +
          'padding: 24px; border: 0; border-radius: 16px 16px 0 0; font: 17px system-ui; text-align: center';
        dialog.append(
          createElement('strong', { textContent: getExportFileName(request) }),
          createDownloadLink(request),
          createElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
        );
        dialog.addEventListener('close', () => resolve(dialog.remove()));
        document.body.appendChild(dialog).showModal();
      }),
    async saveToDevice(request) {
      createDownloadLink(request).click();
      return 'saved';
    },
    openInSystemViewer: async (path) => void window.open(fileSystem.getUri(path)),
  };
}
