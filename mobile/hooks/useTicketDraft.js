import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { askForCamera, recoverPhoto, takePhoto } from '../device/camera';
import { removePhoto } from '../device/photoFiles';
import { saveToDisk } from '../store/persistence';
import { draftChanged, selectDrafts } from '../store/tickets/drafts';
import { DISK_FULL } from '../store/tickets/issue';
import { useAction } from './useAction';

/** Mirrors the ticket form to disk as it is filled in, and takes its photos. */
export function useTicketDraft(form, { key, shift, vehicle }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [cameraDenied, setCameraDenied] = useState(false);

  // A copy, because the store freezes what it is given and the form goes on changing its own.
  const keep = () =>
    dispatch(draftChanged({ key, shift_id: shift.id, vehicle, values: JSON.parse(JSON.stringify(form.getValues())) }));
  const setPhotos = (photos) => form.setValue('photos', photos, { shouldValidate: form.formState.isSubmitted });
  const attach = (name) => name && setPhotos([...form.getValues('photos'), name]);

  const camera = useAction(async () => {
    const granted = await askForCamera();
    setCameraDenied(!granted);
    if (!granted) return;
    keep();
    await dispatch(saveToDisk()).catch(() => Promise.reject(new Error(DISK_FULL)));
    attach(await takePhoto());
  });

  const start = useEffectEvent(() => {
    // With no draft to go back to, a photo left over from a killed app shows some other vehicle.
    const isResumed = key in selectDrafts(store.getState());
    recoverPhoto()
      .then((name) => name && (isResumed ? attach(name) : removePhoto(name)))
      .catch(() => {});
    return form.subscribe({ formState: { values: true }, callback: keep });
  });
  useEffect(() => start(), []);

  async function remove(name) {
    setPhotos(form.getValues('photos').filter((other) => other !== name));
    await removePhoto(name);
  }

  return { denied: cameraDenied, busy: camera.busy, error: camera.error, take: camera.run, remove };
}
