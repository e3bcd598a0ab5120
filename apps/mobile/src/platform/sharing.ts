export interface ShareSheet {
  /** Resolves in the same way whether the user shares or cancels. `mimeType` must match the file's extension. */
  shareFile: (file: { uri: string; mimeType: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
  attachmentUris: string[];
}

export interface MailComposer {
  /** Rejects if no composer can open. Resolving does not mean that the mail was sent: Android never reports that. */
  composeMail: (draft: MailDraft) => Promise<void>;
}

export interface Printer {
  /** Resolves in the same way whether the user prints or cancels. */
  printHtml: (html: string) => Promise<void>;
}
