// Imports carry their extensions because bench/browser/busyPhone.js runs this file in Node.
import { createTurns } from '../../utils/createTurns.js';
import { SHARD_COUNT, shardOf } from './plateTable.js';

const KEPT_MS = 30 * 24 * 3_600_000;

const isKept = (entry, now) => now - Date.parse(entry.saved_at) <= KEPT_MS;

const fileOfShard = (number) => `results-${number}.json`;
export const fileOfAnswers = (plate) => fileOfShard(shardOf(plate));

/**
 * What the server and the partners last said about the plates looked up on this phone, for 30 days. A month of it is
 * larger than the index, so a lookup waits for no file but its own.
 */
export class PlateCache {
  #opened = new Map();
  #inTurn = createTurns();
  #files;

  constructor(files) {
    this.#files = files;
  }

  /** A file at a time, so that later lookups wait for none. */
  async readAhead(now) {
    for (let number = 0; number < SHARD_COUNT; number += 1) await this.#open(fileOfShard(number), now);
  }

  /** By topic: `answer` and each kind of partner check. A payment counts per lot, so the lot is part of the key. */
  async find({ plate, state, lot_id }, now) {
    const plates = await this.#open(fileOfAnswers(plate), now);
    const entries = (plates.get(plate) ?? []).filter(
      (entry) => entry.state === state && entry.lot_id === lot_id && isKept(entry, now),
    );
    return Object.fromEntries(entries.map(({ topic, value }) => [topic, value]));
  }

  /** Never rejects: on a full disk the answer stays in memory. */
  async remember({ plate, state, lot_id }, topic, value, now) {
    const name = fileOfAnswers(plate);
    const plates = await this.#open(name, now);
    const others = (plates.get(plate) ?? []).filter(
      (entry) => entry.state !== state || entry.lot_id !== lot_id || entry.topic !== topic,
    );
    plates.set(plate, [...others, { state, lot_id, topic, value, saved_at: new Date(now).toISOString() }]);
    await this.#inTurn(() => this.#files.write(name, JSON.stringify([...plates]))).catch(() => {});
  }

  #open(name, now) {
    if (!this.#opened.has(name)) this.#opened.set(name, this.#read(name, now));
    return this.#opened.get(name);
  }

  /** These answers are only hints, so a damaged file starts afresh. */
  async #read(name, now) {
    try {
      const plates = JSON.parse((await this.#files.read(name)) ?? '[]');
      return new Map(plates.filter(([, entries]) => entries.some((entry) => isKept(entry, now))));
    } catch {
      return new Map();
    }
  }
}
