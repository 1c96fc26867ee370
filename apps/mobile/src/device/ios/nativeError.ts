/** A native module's rejection need not be an `Error`, so it is read by its fields. */
export const fieldsOf = (rejection: unknown): { code?: string; message?: string } =>
  Object(rejection);
