/** What to give the platform's network, with `content-encoding: gzip`, for a compressed body to leave the device. */
export type PackedBody = ArrayBuffer | string;
