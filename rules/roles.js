/** Roles nest: each may do all that the one before it may. */
export const ROLES = ['officer', 'manager', 'admin'];

export const hasRole = (user, role) => ROLES.indexOf(user.role) >= ROLES.indexOf(role);

/** Only officers are held to their lots, and no list means every lot. */
export const worksInLot = (user, lotId) => user.role !== 'officer' || !user.lot_ids || user.lot_ids.includes(lotId);

/** No list means every type. */
export const lotOffersType = (lot, type) => type.active && (!lot.type_ids || lot.type_ids.includes(type.id));
