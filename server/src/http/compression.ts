import { constants, gzipSync, type ZlibOptions } from "node:zlib";
import type { FastifyCompressOptions } from "@fastify/compress";

/** Node cuts a buffer of this size from its pool. zlib's default of 16 KB is allocated each time. */
const POOLED_CHUNK_BYTES = 4000;
const { Z_MAX_WINDOWBITS, Z_DEFAULT_MEMLEVEL } = constants;
const MIN_WINDOW_BITS = 12;

/** Scales zlib's buffers to `payload`. By default it allocates 256 KB for each call. */
function compressPage(payload: Buffer, { level }: ZlibOptions): Buffer {
  const payloadBits = Math.floor(Math.log2(payload.length));
  const windowBits = Math.min(Math.max(payloadBits, MIN_WINDOW_BITS), Z_MAX_WINDOWBITS);
  const memLevel = Z_DEFAULT_MEMLEVEL - (Z_MAX_WINDOWBITS - windowBits);
  return gzipSync(payload, { level, windowBits, memLevel, chunkSize: POOLED_CHUNK_BYTES });
}

/** Both phone platforms accept gzip. An answer under the threshold fits one packet as it is. */
export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ["gzip"],
  threshold: 1024,
  // For a page, setting up a stream costs more than the compression.
  syncThreshold: 65_536,
  // On a page of search results, level 6 takes twice the CPU time to save 5% of the bytes.
  zlibOptions: { level: 1 },
  zlib: { gzipSync: compressPage },
  globalDecompression: false,
};
