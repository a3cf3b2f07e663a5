export const bookkeeping = {};
