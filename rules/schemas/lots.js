import * as z from 'zod';
import { MAX_BOUNDARY_POINTS, boundaryProblem, toBoundary } from '../boundary.js';
import { cents, code, flag, id, latitude, line, list, longitude, optional } from './fields.js';

const position = z.tuple([longitude, latitude], z.number(), 'A corner is [longitude, latitude].');

const boundary = z
  .object(
    {
      type: z.literal('Polygon', 'A boundary is a GeoJSON Polygon.'),
      coordinates: list(
        z.array(position).max(MAX_BOUNDARY_POINTS + 1, `A boundary has at most ${MAX_BOUNDARY_POINTS} corners.`),
        20,
      ),
    },
    'Draw the boundary of the lot.',
  )
  .transform((polygon, context) => {
    const tidied = toBoundary(polygon.coordinates);
    const message = boundaryProblem(tidied);
    if (message) context.addIssue({ code: 'custom', message });
    return tidied;
  });

export const lotRequest = z.object({
  name: line(120),
  boundary,
  partner_zone_code: optional(code(60)),
  type_ids: list(id, 1000).nullable().optional(),
});

export const lotChange = lotRequest.partial();

export const typeRequest = z.object({
  code: code(20),
  label: line(120),
  fine_cents: cents(1),
  active: flag.optional(),
});

export const typeChange = typeRequest.partial();
