const { compare } = new Intl.Collator(undefined, { numeric: true });

/** Orders records by a field as people read it, with "Lot 9" before "Lot 10". */
export const byText = (field) => (a, b) => compare(a[field], b[field]);
