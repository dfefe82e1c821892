import { followEmulatorLog } from '@/test/support/emulator-log';

const heading = (phoneNumber: string) => `SMS to ${phoneNumber}: `;

/** The messages that dev/terminal-sms.ts prints from now on. Numbers are written +221771234567. */
export function openSmsInbox() {
  const log = followEmulatorLog();
  const alreadyRead = new Map<string, number>();

  return {
    /** Waits for the next unread message to a number. */
    async next(phoneNumber: string) {
      const skip = alreadyRead.get(phoneNumber) ?? 0;
      alreadyRead.set(phoneNumber, skip + 1);
      const line = await log.lineWith(heading(phoneNumber), skip);
      return line.split(heading(phoneNumber))[1];
    },
    count: (phoneNumber: string) =>
      log.lines().filter((line) => line.includes(heading(phoneNumber))).length,
  };
}

export type SmsInbox = ReturnType<typeof openSmsInbox>;
