import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

/** Keeps each mail as one .eml file. It is named by the mail's id, so sending again after a crash adds no second file. */
export function createOutbox(folder) {
  const composer = nodemailer.createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return {
    async deliver(message, id) {
      const { message: bytes } = await composer.sendMail(message);
      const file = path.join(folder, `${id}.eml`);
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(`${file}.part`, bytes, { mode: 0o600, flush: true });
      await fs.rename(`${file}.part`, file);
    },
  };
}
