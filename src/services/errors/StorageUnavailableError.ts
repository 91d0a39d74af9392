/** The app cannot have its storage, for a reason that the user can put right. */
export class StorageUnavailableError extends Error {
  constructor(
    readonly title: string,
    advice: string,
  ) {
    super(advice);
    this.name = 'StorageUnavailableError';
  }
}
