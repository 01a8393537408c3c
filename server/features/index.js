import fs from 'node:fs';

const folder = new URL('./', import.meta.url);

/** The module of this name from every feature that has one. */
export function loadFromFeatures(file) {
  const candidates = fs.readdirSync(folder).map((feature) => new URL(`${feature}/${file}`, folder));
  return Promise.all(candidates.filter(fs.existsSync).map((url) => import(url)));
}

export const loadRoutes = async () => (await loadFromFeatures('routes.js')).flatMap((module) => module.routes);
