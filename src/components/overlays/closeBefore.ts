/** Wraps a sheet's callback so that the sheet closes first. */
export function closeBefore<Parameters extends unknown[]>(
  close: () => void,
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  return (...parameters) => {
    close();
    callback(...parameters);
  };
}
