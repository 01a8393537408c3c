const isSameZone = (a, b) => a?.toUpperCase() === b.toUpperCase();

/** Where a permit for `zone` is good. A zone that no lot has, as after a slip in an import, is good nowhere. */
export function describeZone(zone, lots) {
  if (!zone) return 'Every lot';
  const names = lots.filter((lot) => isSameZone(lot.partner_zone_code, zone)).map((lot) => lot.name);
  return names.length > 0 ? `${names.join(', ')} (zone ${zone})` : `No lot has zone ${zone}`;
}

export const zoneOptions = (lots) =>
  ['', ...new Set(lots.map((lot) => lot.partner_zone_code).filter(Boolean))].map((zone) => ({
    value: zone,
    label: describeZone(zone, lots),
  }));
