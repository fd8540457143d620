import type { Services } from '../ports/services';
import type { Settings } from '../settings';
import { createDiskFileStore } from './disk-file-store';
import { createSmtpMailer } from './smtp-mailer';

/** The services that need no vendor: the system clock, SMTP and the disk. */
export function createBaseServices(settings: Settings): Services {
  return {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    fileStore: createDiskFileStore(settings.MEDIA_DIR),
  };
}
