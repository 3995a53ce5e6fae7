import { gzipSync, type ZlibOptions } from "node:zlib";
import type { FastifyCompressOptions } from "@fastify/compress";

/** Node cuts a buffer of this size from its pool. zlib's default of 16 KB is allocated each time. */
const POOLED_CHUNK_BYTES = 4000;

/** Both phone platforms accept gzip. An answer under the threshold fits one packet as it is. */
export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ["gzip"],
  threshold: 1024,
  // For a page, setting up a stream costs more than the compression.
  syncThreshold: 65_536,
  // On a page of search results, level 6 takes twice the CPU time to save 5% of the bytes.
  zlibOptions: { level: 1 },
  zlib: {
    gzipSync: (payload: Buffer, options: ZlibOptions) =>
      gzipSync(payload, { ...options, chunkSize: POOLED_CHUNK_BYTES }),
  },
  globalDecompression: false,
};
