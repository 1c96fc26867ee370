/** What a native module rejects with, which need not be an `Error`. */
export const rejection = (code: string, message = code) => ({ code, message });

/** Reports any failure of `work` under one code, as the libraries do. */
export async function failingAs<Result>(code: string, work: () => Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    throw rejection(code, String(error));
  }
}
