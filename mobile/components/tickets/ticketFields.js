import { MAX_PHOTOS, ticketDetails } from '@lotwarden/rules/schemas/violations.js';
import { z } from 'zod';

export const MAKES =
  'Toyota Ford Honda Chevrolet Nissan Hyundai Kia Jeep Subaru Tesla Ram GMC BMW Mercedes-Benz Volkswagen Mazda Lexus Audi Dodge'.split(
    ' ',
  );

export const COLORS = 'White Black Gray Silver Blue Red Green Brown Beige Yellow Orange'.split(' ');

/** The server's rules for the typed fields, with what only the form can check. */
export const ticketSchema = ({ types, no_plate }) =>
  z.object({
    ...ticketDetails,
    type_id: z.string().refine((id) => types.some((type) => type.id === id), 'Choose the violation.'),
    photos: z.array(z.string()).min(1, 'Take at least one photo.').max(MAX_PHOTOS),
    ...(no_plate && { notes: ticketDetails.notes.refine(Boolean, 'Enter the VIN or describe the vehicle.') }),
  });
