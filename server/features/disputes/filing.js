import { randomUUID } from 'node:crypto';
import { termsOnDispute } from '#rules/amounts.js';
import { toInstant } from '#rules/time.js';
import { ApiError, refused } from '../../http/errors.js';
import { cleanImage } from '../../http/images.js';
import { changeViolation } from '../violations/index.js';

export const disputeOf = (scope, violationId) =>
  scope.selectFrom('disputes').selectAll().where('violation_id', '=', violationId).executeTakeFirst();

async function assertDisputable(scope, violation) {
  if (await disputeOf(scope, violation.id)) throw refused('invalid_status', 'This ticket has already been disputed.');
  if (violation.status !== 'open') throw refused('invalid_status', 'Only an unpaid ticket can be disputed.');
}

const namingPhoto = (index) => (error) => {
  throw error instanceof ApiError
    ? new ApiError(error.status, error.code, `Photo ${index + 1}: ${error.message}`)
    : error;
};

/** Resolves to the violation, now disputed. The images are stored first, so a dispute never lacks one. */
export async function fileDispute(outer, violation, { email, reason }, images) {
  // Converting the images takes time, which must not make a dispute late.
  const filedAt = outer.now();
  await assertDisputable(outer, violation);
  const { files } = outer.context;
  const id = randomUUID();
  const attachment_paths = [];
  const removeImages = () => Promise.allSettled(attachment_paths.map((key) => files.remove(key)));
  try {
    for (const [index, image] of images.entries()) {
      const key = `disputes/${id}-${index}.jpg`;
      await files.put(key, await cleanImage(image).catch(namingPhoto(index)));
      attachment_paths.push(key);
    }
  } catch (error) {
    await removeImages();
    throw error;
  }

  return changeViolation(outer, violation.id, async (current, scope) => {
    await assertDisputable(scope, current);
    const dispute = { id, violation_id: current.id, email, reason, attachment_paths, status: 'open' };
    await scope.insertInto('disputes', { ...dispute, created_at: toInstant(filedAt) }).execute();
    return { set: { status: 'disputed', ...termsOnDispute(current, filedAt) }, action: 'disputed' };
  }).catch(async (error) => {
    // Only a refusal proves that the dispute was not stored: a commit can succeed and its answer be lost.
    if (error instanceof ApiError) await removeImages();
    throw error;
  });
}
