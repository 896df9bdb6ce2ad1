export const STOCK_FILE_LIMITS = { megabytes: 50, unpackedMegabytes: 100, listings: 50_000, depth: 16 };
