import { randomUUID } from 'node:crypto';
import { hasRole } from '#rules/roles.js';
import { MAX_PHOTOS } from '#rules/schemas/violations.js';
import { toInstant } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';
import { nextRevision } from '../../db/revisions.js';
import { ApiError, forbidden, refused } from '../../http/errors.js';
import { cleanImage } from '../../http/images.js';
import { digestOfUpload } from '../../http/uploads.js';

export const presentPhoto = ({ id, violation_id, taken_at }) => ({ id, violation_id, taken_at, url: `/photos/${id}` });

const photosOfViolation = prepared((scope, $) =>
  scope.selectFrom('photos').selectAll().where('violation_id', '=', $.id).orderBy('taken_at').orderBy('id'),
);

export const photosOf = (scope, id) => scope.run(photosOfViolation, { id });

/** The stored photo with these bytes, if any. Refuses a new one when there is no room. */
async function repeatOf(scope, violationId, sha256) {
  const photos = await photosOf(scope, violationId);
  const photo = photos.find((candidate) => candidate.sha256 === sha256);
  if (!photo && photos.length >= MAX_PHOTOS)
    throw refused('too_many_photos', `A violation has at most ${MAX_PHOTOS} photos.`);
  return photo && { photo, isNew: false };
}

async function keepPhoto(scope, photo) {
  await nextRevision(scope);
  const raced = await repeatOf(scope, photo.violation_id, photo.sha256);
  if (!raced) await scope.insertInto('photos', photo).execute();
  return raced ?? { photo, isNew: true };
}

/** The file is stored before the row that names it, so a crash between them loses nothing. */
export async function addPhoto(scope, violationId, upload, takenAt) {
  const violation = await scope.find('violations', violationId, 'violation');
  if (violation.officer_id !== scope.user.id && !hasRole(scope.user, 'manager'))
    throw forbidden('Only its officer or a manager can add a photo.');
  const sha256 = upload && (await digestOfUpload(upload));
  const repeat = await repeatOf(scope, violationId, sha256);
  if (repeat) return repeat;

  const photo = {
    id: randomUUID(),
    violation_id: violationId,
    sha256,
    storage_path: `${scope.operatorId}/photos/${violationId}-${sha256}.jpg`,
    taken_at: takenAt ?? toInstant(scope.now()),
  };
  await scope.context.files.put(photo.storage_path, await cleanImage(upload));
  return scope
    .transaction((scope) => keepPhoto(scope, photo))
    .catch(async (error) => {
      // Only a refusal shows that no row names the file: any other error may have come after the commit.
      if (error instanceof ApiError) await scope.context.files.remove(photo.storage_path);
      throw error;
    });
}
