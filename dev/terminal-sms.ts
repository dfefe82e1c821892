import type { SmsSender } from '@/functions/sms/sms-sender';

/** Stands in for the gateway: the message shows in the terminal that runs the emulators. */
export const terminalSms: SmsSender = {
  async send(to, text) {
    console.log(`SMS to ${to}: ${text}`);
  },
};
