export type Unsubscribe = () => void;

export type Observer<T> = {
  next: (value: T) => void;
  /** Receives an AppError; the subscription has ended. */
  error: (error: unknown) => void;
};
