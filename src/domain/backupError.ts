export type BackupErrorReason =
  | 'unreadable_archive'
  | 'encrypted'
  | 'not_a_backup'
  | 'newer_version'
  | 'unsafe_path'
  | 'too_large'
  | 'damaged'
  | 'no_space'
  | 'picker_failed'
  | 'interrupted';

/** A failure whose cause is known, and is explained to the user by `reason`. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
