import * as z from 'zod';
import { ROLES } from '../roles.js';
import { email, flag, id, line, list, newPassword, oneOf, secret } from './fields.js';

export const fullName = line(120);

export const loginRequest = z.object({ email, password: secret });

export const sessionRequest = z.object({ refresh_token: secret });

export const acceptInviteRequest = z.object({ invite_token: secret, password: newPassword });

export const passwordChangeRequest = z.object({ current_password: secret, new_password: newPassword });

const lotIds = list(id, 1000).nullable().optional();

export const inviteRequest = z.object({ email, full_name: fullName, role: oneOf(ROLES), lot_ids: lotIds });

export const userChange = z
  .object({ full_name: fullName, role: oneOf(ROLES), active: flag, lot_ids: lotIds })
  .partial();
