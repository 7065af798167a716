import { FirebaseAuthError } from 'firebase-admin/auth';
import type { AdminServices } from '../AdminServices';

/** Succeeds when the user does not exist. */
export async function deleteAuthUser(auth: AdminServices['auth'], uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    const isMissing = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isMissing) {
      throw error;
    }
  }
}
