import { Zip, ZipDeflate } from 'fflate';

/** Higher levels take longer and gain little, because the ids in each entry do not compress. */
const COMPRESSION_LEVEL = 1;

interface ZipWriter {
  /** Compresses the file at once, so that the caller can release its bytes. */
  addFile(path: string, bytes: Uint8Array): { crc32: number };
  finish(): Uint8Array<ArrayBuffer>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  return {
    addFile(path, bytes) {
      const file = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
      zip.add(file);
      file.push(bytes, true);
      return { crc32: file.crc };
    },
    finish() {
      zip.end();
      return concatenateChunks(chunks);
    },
  };
}
