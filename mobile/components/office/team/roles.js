export const ROLES = {
  officer: { label: 'Officer', can: 'Patrols, looks up plates and issues violations.' },
  manager: { label: 'Manager', can: 'Also sees the live map, reviews disputes, voids, and keeps lots and lists.' },
  admin: { label: 'Admin', can: 'Also manages the team and the settings.' },
};
