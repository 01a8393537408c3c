import { plateField, stateField } from '@lotwarden/rules/schemas/fields.js';
import { z } from 'zod';

const vehicle = z.object({ plate: plateField, state: stateField });

/** The `{plate, state}` in a route's parameters, which may have been typed into an address bar, or null. */
export const vehicleFrom = (params) => vehicle.safeParse(params).data ?? null;
