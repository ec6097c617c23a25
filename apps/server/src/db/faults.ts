const SQLITE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|CORRUPT|NOTADB|PROTOCOL)/;
// PostgreSQL's classes: connection, read-only or timed-out transaction, authorisation, missing database,
// deadlock, resources, shutdown and disk.
const POSTGRES = /^(08...|25006|25P03|28...|3D000|40...|53...|57...|58...)$/;
const SYSTEM =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOSPC)$/;
// The pg client gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** Whether the database is full, busy or out of reach: nothing was wrong with the request, and it may pass. */
export function isStorageFault(error: unknown): error is NodeJS.ErrnoException {
  if (!(error instanceof Error)) return false;
  const code = String((error as NodeJS.ErrnoException).code);
  return [SQLITE, POSTGRES, SYSTEM].some((codes) => codes.test(code)) || LOST_CONNECTION.test(error.message);
}

export function isDamage(error: unknown): boolean {
  return isStorageFault(error) && /^SQLITE_(CORRUPT|NOTADB)/.test(String(error.code));
}
