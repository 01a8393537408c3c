import { PlateTable } from './plateTable';

const KEPT_MS = 30 * 24 * 3_600_000;

const isKept = (entry, now) => now - Date.parse(entry.saved_at) <= KEPT_MS;

/** What the server and the partners last said about the plates looked up on this phone, for 30 days. */
export class PlateCache {
  #table;

  constructor(table) {
    this.#table = table;
  }

  static async open(files, now) {
    const table = await PlateTable.open(files, 'results');
    for (const [plate, entries] of table.entries()) {
      const kept = entries.filter((entry) => isKept(entry, now));
      if (kept.length < entries.length) table.set(plate, kept);
    }
    await table.save();
    return new PlateCache(table);
  }

  /** By topic: `answer` and each kind of partner check. A payment counts per lot, so the lot is part of the key. */
  find({ plate, state, lot_id }, now) {
    const entries = this.#table
      .get(plate)
      .filter((entry) => entry.state === state && entry.lot_id === lot_id && isKept(entry, now));
    return Object.fromEntries(entries.map(({ topic, value }) => [topic, value]));
  }

  remember({ plate, state, lot_id }, topic, value, now) {
    const others = this.#table
      .get(plate)
      .filter((entry) => entry.state !== state || entry.lot_id !== lot_id || entry.topic !== topic);
    this.#table.set(plate, [...others, { state, lot_id, topic, value, saved_at: new Date(now).toISOString() }]);
    return this.#table.save();
  }
}
