import { button, chooseFile, field, photoFile } from './index.js';

export async function startShift(page) {
  await button(page, 'Start shift').click();
  await field(page, 'Plate').waitFor();
}

export async function lookUp(page, plate) {
  await field(page, 'Plate').fill(plate);
  await button(page, 'Look up').click();
}

export async function addPhoto(page, colour) {
  await chooseFile(page, button(page, 'Take photo'), await photoFile(colour));
  await button(page, 'Open photo 1').waitFor();
}
