const ADTS_HEADER_BYTES = 7;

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
    const frameLength = (view.getUint32(offset + 3) >> 13) & 0x1fff;
    if (!hasSyncWord || !sampleRate || frameLength < ADTS_HEADER_BYTES || offset + frameLength > bytes.length) break;
    frames.push({ bytes: bytes.subarray(offset, offset + frameLength), durationSec: SAMPLES_PER_FRAME / sampleRate });
    offset += frameLength;
  }
  return frames;
}

export function getDecoderConfig(frame: AdtsFrame): AudioDecoderConfig {
  const formatBits = new DataView(frame.bytes.buffer, frame.bytes.byteOffset).getUint16(2);
  return {
    codec: `mp4a.40.${(formatBits >> 14) + 1}`,
    numberOfChannels: (formatBits >> 6) & 0x7,
    sampleRate: Math.round(SAMPLES_PER_FRAME / frame.durationSec),
  };
}
