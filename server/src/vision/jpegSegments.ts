const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
/** Frame headers, Huffman and quantisation tables, the restart interval, and scans. */
const IMAGE_MARKERS = new Set([0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd, START_OF_SCAN]);
/** JFIF, EXIF and XMP, IPTC, and comments. */
const METADATA_MARKERS = new Set([0xe0, 0xe1, 0xed, 0xfe]);

/**
 * Returns only the segments of `jpeg` that encode its pixels. Returns null when it is irregular or
 * has any other kind of segment, such as a colour profile, that may affect how it decodes.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array | null {
  const segments = [jpeg.subarray(0, 2)];
  let start = 2;
  while (jpeg[start] === MARKER_PREFIX) {
    const marker = jpeg[start + 1];
    if (marker === END_OF_IMAGE)
      return Buffer.concat([...segments, jpeg.subarray(start, start + 2)]);
    const headerEnd = start + 2 + jpeg[start + 2] * 256 + jpeg[start + 3];
    const end = marker === START_OF_SCAN ? findScanEnd(jpeg, headerEnd) : headerEnd;
    if (IMAGE_MARKERS.has(marker)) segments.push(jpeg.subarray(start, end));
    else if (!METADATA_MARKERS.has(marker)) return null;
    start = end;
  }
  return null;
}

/** Inside a scan, the marker prefix is followed only by 0 or by a restart marker. */
function findScanEnd(jpeg: Uint8Array, start: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const nextByte = jpeg[offset + 1];
    const isRestartMarker = nextByte >= 0xd0 && nextByte <= 0xd7;
    if (nextByte !== 0 && !isRestartMarker) return offset;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  return jpeg.length;
}
