import { createMailSender } from './sender.js';

export function start(context) {
  const sender = createMailSender(context);
  sender.start();
  return sender.stop;
}
