import nodemailer from 'nodemailer';

const TIME_OUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 60_000 };

export function createSmtp(url) {
  const transport = nodemailer.createTransport({ url, ...TIME_OUTS });
  return { deliver: (message) => transport.sendMail(message) };
}
