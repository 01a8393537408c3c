// Imports carry their extensions because bench/phoneIndex.js runs this file in Node.
import { PlateTable } from './plateTable.js';
import { blockRows, latestIssue, violationRows } from './rows.js';

export const PLATE_CAP = 50_000;
// Dropping a little more than is needed spares a sort at every sync.
const SHARE_KEPT_WHEN_FULL = 0.99;
const SHARE_WORTH_REFILLING = 0.9;
const PAGES_BETWEEN_SAVES = 10;

function take(table, format, items, progress) {
  for (const { plate, records } of items) table.set(plate, records.map(format.pack));
  table.progress = { ...table.progress, ...progress };
}

/**
 * The phone's copy of an operator's block list and open violations. The server always sends a plate whole, so taking
 * a page twice does no harm, and a plate that is here has all its violations. Blocks have no cap.
 */
export class PlateIndex {
  #blocks;
  #violations;
  #cap;

  constructor(blocks, violations, cap) {
    this.#blocks = blocks;
    this.#violations = violations;
    this.#cap = cap;
  }

  static async open(files, cap = PLATE_CAP) {
    return new PlateIndex(await PlateTable.open(files, 'blocks'), await PlateTable.open(files, 'violations'), cap);
  }

  /** A plate's records under every state. `as_of` is null until the whole block list has arrived once. */
  find(plate) {
    const violations = this.#violations.get(plate).map((row) => ({ plate, ...violationRows.unpack(row) }));
    return {
      blocks: this.#blocks.get(plate).map((row) => ({ plate, ...blockRows.unpack(row) })),
      violations,
      partial: violations.length === 0 && !this.#violations.progress.complete,
      as_of: this.asOf,
    };
  }

  /** The age of the older of the two lists. */
  get asOf() {
    const [blocks, violations] = [this.#blocks.progress.as_of, this.#violations.progress.as_of];
    if (!blocks || !violations) return blocks ?? null;
    return blocks < violations ? blocks : violations;
  }

  /** Catches up through `fetchPage(path, cursor)`. If that fails, what has arrived is kept and the next sync goes on. */
  async sync(fetchPage) {
    try {
      await this.#follow(this.#blocks, blockRows, (cursor) => fetchPage('/sync/block-changes', cursor));
      // Changes are followed from before the first page is read, so that none falls between the two.
      await this.#follow(this.#violations, violationRows, (cursor) => fetchPage('/sync/violation-changes', cursor));
      this.#trim();
      await this.#fill((cursor) => fetchPage('/sync/violations', cursor));
    } finally {
      await Promise.all([this.#blocks.save(), this.#violations.save()]);
    }
  }

  async #follow(table, format, fetchChanges) {
    for (let pages = 1; ; pages += 1) {
      const { items, cursor, more, restart, as_of } = await fetchChanges(table.progress.cursor);
      if (restart) table.clear();
      take(table, format, items, more ? { cursor } : { cursor, as_of });
      if (!more) return;
      if (pages % PAGES_BETWEEN_SAVES === 0) await table.save();
    }
  }

  /** Loads open violations, newest first, until there are no more or the index is full. */
  async #fill(fetchViolations) {
    const table = this.#violations;
    const isWanted = ({ complete, page }) => !complete && (page || table.size < this.#cap * SHARE_WORTH_REFILLING);
    for (let pages = 1; isWanted(table.progress); pages += 1) {
      const { items, next_cursor } = await fetchViolations(table.progress.page);
      take(table, violationRows, items, { page: next_cursor, complete: !next_cursor });
      this.#trim();
      if (pages % PAGES_BETWEEN_SAVES === 0) await table.save();
    }
  }

  #trim() {
    const table = this.#violations;
    if (table.size <= this.#cap) return;
    const newestFirst = table
      .entries()
      .map(([plate, rows]) => ({ plate, issuedAt: latestIssue(rows) }))
      .sort((a, b) => b.issuedAt - a.issuedAt);
    for (const { plate } of newestFirst.slice(Math.ceil(this.#cap * SHARE_KEPT_WHEN_FULL))) table.set(plate, []);
    table.progress = { ...table.progress, page: null, complete: false };
  }
}
