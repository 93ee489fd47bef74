export const SAVE_ERROR_MESSAGE =
  'The payment mix could not be saved. What you typed is still here.';
