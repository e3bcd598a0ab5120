export const MAX_FRAME_BYTES = 0x1fff;

const ADTS_HEADER_BYTES = 7;
const CRC_BYTES = 2;
// The sync word also occurs by chance in other data, but practically never at this many consecutive frame offsets.
const SYNC_FRAME_COUNT = 3;
const SAMPLES_PER_FRAME = 1024;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000, 7350,
];

export interface AdtsFrame {
  /** Includes the header. */
  bytes: Uint8Array;
  durationSec: number;
}

/** Returns the complete frames at the start of `bytes`, up to the first truncated or invalid one (ISO/IEC 14496-3). */
export function parseAdtsFrames(bytes: Uint8Array): AdtsFrame[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const frames: AdtsFrame[] = [];
  let offset = 0;
  while (offset + ADTS_HEADER_BYTES <= bytes.length) {
    const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
    const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 0xf];
    const frameLength = (view.getUint32(offset + 3) >> 13) & MAX_FRAME_BYTES;
    if (!hasSyncWord || !sampleRate || frameLength < ADTS_HEADER_BYTES || offset + frameLength > bytes.length) break;
    frames.push({ bytes: bytes.subarray(offset, offset + frameLength), durationSec: SAMPLES_PER_FRAME / sampleRate });
    offset += frameLength;
  }
  return frames;
}

/** Returns the first offset at which a run of valid frames starts, or -1. */
export function findSyncOffset(bytes: Uint8Array): number {
  return bytes.findIndex(
    (byte, offset) => byte === 0xff && parseAdtsFrames(bytes.subarray(offset)).length >= SYNC_FRAME_COUNT,
  );
}

export function getFramePayload({ bytes }: AdtsFrame): Uint8Array {
  const hasCrc = ((bytes[1] ?? 0) & 1) === 0;
  return bytes.subarray(hasCrc ? ADTS_HEADER_BYTES + CRC_BYTES : ADTS_HEADER_BYTES);
}

export function getDecoderConfig({ bytes, durationSec }: AdtsFrame): AudioDecoderConfig {
  const formatBits = new DataView(bytes.buffer, bytes.byteOffset).getUint16(2);
  const objectType = (formatBits >> 14) + 1;
  const sampleRateIndex = (formatBits >> 10) & 0xf;
  const numberOfChannels = (formatBits >> 6) & 0x7;
  const audioSpecificConfig = (objectType << 11) | (sampleRateIndex << 7) | (numberOfChannels << 3);
  return {
    codec: `mp4a.40.${objectType}`,
    numberOfChannels,
    sampleRate: Math.round(SAMPLES_PER_FRAME / durationSec),
    description: Uint8Array.of(audioSpecificConfig >> 8, audioSpecificConfig & 0xff),
  };
}
