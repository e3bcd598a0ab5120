import type { MailComposer, Printer, ShareSheet } from '@/platform/sharing';

import { cacheFiles } from './browser-files';

function createElement<TTag extends keyof HTMLElementTagNameMap>(
  tag: TTag,
  properties: Partial<HTMLElementTagNameMap[TTag]>,
): HTMLElementTagNameMap[TTag] {
  return Object.assign(document.createElement(tag), properties);
}

function createDownloadLink(uri: string): HTMLElement {
  const fileName = uri.slice(uri.lastIndexOf('/') + 1);
  const href = URL.createObjectURL(new Blob([cacheFiles.readUri(uri)]));
  return createElement('a', { href, download: fileName, textContent: fileName });
}

/** Displays what a phone would hand to a system screen, and resolves when the dialog is closed. */
function openSystemDialog(title: string, content: HTMLElement[]): Promise<void> {
  const dialog = createElement('dialog', { ariaLabel: title });
  const closeButton = createElement('button', { textContent: 'Close', onclick: () => dialog.close() });
  dialog.append(createElement('h2', { textContent: title }), ...content, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

export const browserShareSheet: ShareSheet = {
  shareFile: ({ uri }) => openSystemDialog('Share sheet', [createDownloadLink(uri)]),
  shareText: (text) => openSystemDialog('Share sheet', [createElement('pre', { textContent: text })]),
};

// `?mail=none` simulates a device with no mail account.
const hasMailAccount = new URLSearchParams(window.location.search).get('mail') !== 'none';

export const browserMailComposer: MailComposer = {
  composeMail: async ({ recipient, subject, body, attachmentUris }) => {
    if (!hasMailAccount) throw new Error('No mail account is configured');
    const message = createElement('pre', { textContent: `To: ${recipient}\nSubject: ${subject}\n\n${body}` });
    await openSystemDialog('Mail composer', [message, ...attachmentUris.map(createDownloadLink)]);
  },
};

export const browserPrinter: Printer = {
  printHtml: (html) => openSystemDialog('Print', [createElement('iframe', { title: 'Page', srcdoc: html })]),
};
