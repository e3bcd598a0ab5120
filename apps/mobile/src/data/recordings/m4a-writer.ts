import {
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import type { FileHandle } from '@/platform/files';

import { getDecoderConfig, getFramePayload } from './adts';
import type { FrameReader } from './segment-reader';

export async function writeM4a(file: FileHandle, readFrames: FrameReader): Promise<number> {
  // Expo's bundler provides WritableStream, which Hermes lacks.
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => file.writeBytes(position, data),
  });
  // fastStart would hold all the audio in memory in order to write the index before it.
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new StreamTarget(stream) });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();

  let timestampSec = 0;
  const durationSec = await readFrames(async ({ frames }) => {
    for (const frame of frames) {
      const metadata = timestampSec === 0 ? { decoderConfig: getDecoderConfig(frame) } : undefined;
      await source.add(new EncodedPacket(getFramePayload(frame), 'key', timestampSec, frame.durationSec), metadata);
      timestampSec += frame.durationSec;
    }
  });
  await output.finalize();
  return durationSec;
}
