const asIs = { pack: (value) => value, unpack: (value) => value };
const instant = { pack: (value) => Date.parse(value), unpack: (value) => new Date(value).toISOString() };

/** Stores a record as a list of its values. The order is part of the stored format: add fields only at the end. */
function rowFormat(fields) {
  const names = Object.keys(fields);
  return {
    pack(record) {
      const row = names.map((name) => (record[name] == null ? null : fields[name].pack(record[name])));
      while (row.at(-1) === null) row.pop();
      return row;
    },
    unpack: (row) =>
      Object.fromEntries(names.map((name, i) => [name, row[i] == null ? null : fields[name].unpack(row[i])])),
  };
}

export const blockRows = rowFormat({ state: asIs, reason: asIs, expires_at: instant });

export const violationRows = rowFormat({
  issued_at: instant,
  state: asIs,
  number: asIs,
  status: asIs,
  type_id: asIs,
  fine_cents: asIs,
  late_fee_cents: asIs,
  paid_cents: asIs,
  due_at: instant,
  late_fee_at: instant,
  // The server sends these for new violations only.
  client_uuid: asIs,
  lot_id: asIs,
  officer_id: asIs,
  officer_name: asIs,
});

export const latestIssue = (rows) => rows.reduce((latest, [issuedAt]) => Math.max(latest, issuedAt), 0);
