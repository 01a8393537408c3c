const VERSION = 1;
export const SHARD_COUNT = 64;

export function shardOf(plate) {
  let hash = 0;
  for (let i = 0; i < plate.length; i += 1) hash = (hash * 31 + plate.charCodeAt(i)) % 1_000_003;
  return hash % SHARD_COUNT;
}

/**
 * A map from plate to a list of rows, held in memory and saved as small files, so that a change rewrites a
 * sixty-fourth of it. `progress` says how far its owner has filled it. That is saved last, so after a crash the
 * rows may be ahead of it, but never behind.
 */
export class PlateTable {
  progress = {};
  #shards = Array.from({ length: SHARD_COUNT }, () => new Map());
  #changed = new Set();
  #writing = Promise.resolve();
  #files;
  #name;

  constructor(files, name) {
    this.#files = files;
    this.#name = name;
  }

  /** A table that cannot be read whole opens empty and is filled again: half a block list would mislead. */
  static async open(files, name) {
    const table = new PlateTable(files, name);
    try {
      await table.#load();
    } catch {
      table.clear();
    }
    return table;
  }

  get size() {
    return this.#shards.reduce((sum, shard) => sum + shard.size, 0);
  }

  get(plate) {
    return this.#shards[shardOf(plate)].get(plate) ?? [];
  }

  /** Replaces a plate's rows; with none, the plate is removed. */
  set(plate, rows) {
    const number = shardOf(plate);
    if (rows.length > 0) this.#shards[number].set(plate, rows);
    else if (!this.#shards[number].delete(plate)) return;
    this.#changed.add(number);
  }

  entries() {
    return this.#shards.flatMap((shard) => [...shard]);
  }

  clear() {
    this.#shards.forEach((shard) => shard.clear());
    this.#changed.clear();
    this.progress = {};
    // The old manifest goes first, or after a crash it would vouch for shards that were being filled again.
    this.save();
  }

  /** Resolves to whether it was written. On a full disk the table goes on in memory, and the next save tries again. */
  save() {
    this.#writing = this.#writing.then(() => this.#write()).catch(() => false);
    return this.#writing;
  }

  async #load() {
    const text = await this.#files.read(`${this.#name}.json`);
    if (!text) return;
    const { version, shards, progress } = JSON.parse(text);
    if (version !== VERSION) throw new Error(`Unknown plate table version ${version}`);
    for (const number of shards) {
      this.#shards[number] = new Map(JSON.parse(await this.#files.read(`${this.#name}-${number}.json`)));
    }
    this.progress = progress;
  }

  async #write() {
    const shards = this.#shards.flatMap((shard, number) => (shard.size > 0 ? [number] : []));
    const manifest = JSON.stringify({ version: VERSION, shards, progress: this.progress });
    for (const number of [...this.#changed]) {
      this.#changed.delete(number);
      try {
        await this.#files.write(`${this.#name}-${number}.json`, JSON.stringify([...this.#shards[number]]));
      } catch (error) {
        this.#changed.add(number);
        throw error;
      }
    }
    await this.#files.write(`${this.#name}.json`, manifest);
    return true;
  }
}
