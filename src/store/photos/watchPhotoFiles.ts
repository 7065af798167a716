import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../types';
import { watchPhotoCleanup } from './watchPhotoCleanup';
import { watchPhotoMirror } from './watchPhotoMirror';

/** Makes the files on this device and in the mirror follow the photo records. */
export function watchPhotoFiles(): AppThunk<Unsubscribe> {
  return dispatch =>
    combineUnsubscribes([dispatch(watchPhotoCleanup()), dispatch(watchPhotoMirror())]);
}
