import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface AdminServices {
  auth: Pick<Auth, 'createCustomToken' | 'deleteUser'>;
  firestore: Firestore;
}
