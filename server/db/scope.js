import { notFound } from '../http/errors.js';
import { throughIndex } from './engines.js';
import { prepared } from './prepared.js';

const finders = {};
const finderOf = (table) =>
  (finders[table] ??= prepared((scope, $) => scope.selectFrom(table).selectAll().where('id', '=', $.id)));

/** The database as one operator sees it. This is the one place that adds `operator_id` to queries. */
class Scope {
  constructor(context, operatorId, user, db = context.db) {
    this.context = context;
    this.operatorId = operatorId;
    this.user = user;
    this.db = db;
  }

  now() {
    return this.context.now();
  }

  selectFrom(table, index) {
    const source = index ? throughIndex(this.db, table, index) : table;
    return this.db.selectFrom(source).where(`${table.split(' as ').at(-1)}.operator_id`, '=', this.operatorId);
  }

  updateTable(table) {
    return this.db.updateTable(table).where('operator_id', '=', this.operatorId);
  }

  deleteFrom(table) {
    return this.db.deleteFrom(table).where('operator_id', '=', this.operatorId);
  }

  insertInto(table, rows) {
    return this.db.insertInto(table).values([rows].flat().map((row) => ({ ...row, operator_id: this.operatorId })));
  }

  /** One record. Another operator's is as missing as one that does not exist. */
  async find(table, id, what) {
    const [row] = await this.run(finderOf(table), { id });
    if (!row) throw notFound(what);
    return row;
  }

  /** Sets the fields given, if any, and gives the record. */
  async change(table, id, fields, what) {
    if (Object.keys(fields).length > 0) await this.updateTable(table).set(fields).where('id', '=', id).execute();
    return this.find(table, id, what);
  }

  /** Refuses a list that names a missing record. */
  async requireAll(table, ids, what) {
    if (!ids?.length) return;
    const rows = await this.selectFrom(table).select('id').where('id', 'in', ids).execute();
    if (rows.length < new Set(ids).size) throw notFound(what);
  }

  async run(preparedQuery, values = {}) {
    return (await this.db.getExecutor().executeQuery(preparedQuery(this, values))).rows;
  }

  /** Inside, use only the scope that `work` is given: on SQLite the outer one waits for the transaction. */
  transaction(work) {
    if (this.db.isTransaction) return work(this);
    return this.db.transaction().execute((db) => work(new Scope(this.context, this.operatorId, this.user, db)));
  }
}

export const scopeFor = (context, operatorId, user, db) => new Scope(context, operatorId, user, db);
