import { ADTS, BufferSource, EncodedPacketSink, Input, MP4, Output } from 'mediabunny';

import { assembleRecording } from './assemble-recording';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';
import { createAdtsBytes } from '../../../../../dev/fakes/synthetic-audio';

// A frame of the fixture lasts 0.128 s, so this is 125 frames.
const SEGMENT = createAdtsBytes(16);
const TRUNCATED_SEGMENT = SEGMENT.slice(0, -10);
const EMPTY_SEGMENT = new Uint8Array();

/** A null segment has a path but no file. */
function storeSegments(...segments) {
  const store = createMemoryFileStore('file:///documents/');
  const paths = segments.map((segment, index) => {
    if (segment) store.files.set(`Audio/segment-${index}.aac`, segment);
    return `Audio/segment-${index}.aac`;
  });
  return { store, paths };
}

function openAudio(bytes) {
  return new Input({ source: new BufferSource(bytes), formats: [MP4, ADTS] });
}

function simulateFullDisk(store, extensionPattern) {
  const { createFile } = store;
  store.createFile = (path) => {
    const file = createFile(path);
    if (!extensionPattern.test(path)) return file;
    return {
      ...file,
      writeBytes: () => {
        throw new Error('ENOSPC');
      },
    };
  };
}

describe('remuxing', () => {
  it.each([
    ['60 s and 30 s', [createAdtsBytes(60), createAdtsBytes(30)], 89.984],
    ['a single frame', [createAdtsBytes(0.128)], 0.128],
    ['a truncated last segment', [SEGMENT, TRUNCATED_SEGMENT], 31.872],
    ['a truncated middle segment', [SEGMENT, TRUNCATED_SEGMENT, SEGMENT], 47.872],
    ['empty and missing segments', [EMPTY_SEGMENT, SEGMENT, null, SEGMENT], 32],
    ['a zero-filled tail', [Uint8Array.from([...SEGMENT, ...new Uint8Array(50_000)])], 16],
    ['corrupt bytes between frames', [Uint8Array.from([...SEGMENT, 0, 0xff, 0xf1, 7, ...SEGMENT])], 32],
  ])('keeps every complete frame of %s', async (_, segments, expectedSec) => {
    const { store, paths } = storeSegments(...segments);

    const recording = await assembleRecording(store, paths);

    expect(recording).toEqual({ path: expect.stringMatching(/\.m4a$/), durationSec: expect.closeTo(expectedSec) });
    expect(await openAudio(store.files.get(recording.path)).computeDuration()).toBeCloseTo(expectedSec);
  });

  it('describes the audio format of the segments', async () => {
    const { store, paths } = storeSegments(SEGMENT);

    const { path } = await assembleRecording(store, paths);

    const track = await openAudio(store.files.get(path)).getPrimaryAudioTrack();
    expect(await track.getDecoderConfig()).toEqual({
      codec: 'mp4a.40.2',
      numberOfChannels: 1,
      sampleRate: 8000,
      description: Uint8Array.of(0x15, 0x88),
    });
  });

  it('copies a frame without its ADTS header', async () => {
    const frame = createAdtsBytes(0.128);
    const { store, paths } = storeSegments(frame);

    const { path } = await assembleRecording(store, paths);

    const track = await openAudio(store.files.get(path)).getPrimaryAudioTrack();
    expect((await new EncodedPacketSink(track).getFirstPacket()).data).toEqual(frame.slice(7));
  });

  it('keeps the segments', async () => {
    const { store, paths } = storeSegments(TRUNCATED_SEGMENT.slice());

    await assembleRecording(store, paths);

    expect(store.files.get('Audio/segment-0.aac')).toEqual(TRUNCATED_SEGMENT);
  });

  it.each(['segment-0.m4a', 'segment-0-joined.aac'])('replaces a partial %s after process death', async (name) => {
    const { store, paths } = storeSegments(SEGMENT);
    store.files.set(`recordings/${name}`, new Uint8Array(100_000));

    const { path } = await assembleRecording(store, paths);

    expect(store.listFiles('recordings')).toEqual(['recordings/segment-0.m4a']);
    expect(await openAudio(store.files.get(path)).computeDuration()).toBeCloseTo(16);
  });
});

describe('on a slow device', () => {
  beforeEach(() => {
    let nowMs = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  });

  it('reports progress', async () => {
    const { store, paths } = storeSegments(SEGMENT, SEGMENT, SEGMENT, SEGMENT);
    const fractions = new Set();

    await assembleRecording(store, paths, (fraction) => fractions.add(fraction));

    expect([...fractions]).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('yields to other tasks', async () => {
    const { store, paths } = storeSegments(SEGMENT);
    const task = jest.fn();
    setTimeout(task, 0);

    await assembleRecording(store, paths);

    expect(task).toHaveBeenCalled();
  });

  it('writes audio to the file as it reads it', async () => {
    const { store, paths } = storeSegments(SEGMENT, SEGMENT);
    const outputSizes = [];

    await assembleRecording(store, paths, () => outputSizes.push(store.getSizeBytes('recordings/segment-0.m4a')));

    expect(outputSizes[0] / SEGMENT.length).toBeGreaterThan(0.8);
  });
});

describe('without audio', () => {
  it.each([
    ['no segments', []],
    ['a missing segment', [null]],
    ['an empty segment', [EMPTY_SEGMENT]],
    ['an incomplete first frame', [SEGMENT.slice(0, 20)]],
  ])('returns null for %s', async (_, segments) => {
    const { store, paths } = storeSegments(...segments);

    expect(await assembleRecording(store, paths)).toBeNull();
  });

  it('keeps the result of an earlier run whose segments are deleted', async () => {
    const { store, paths } = storeSegments(null);
    store.files.set('recordings/segment-0.m4a', new Uint8Array(100));

    await assembleRecording(store, paths);

    expect(store.getSizeBytes('recordings/segment-0.m4a')).toBe(100);
  });

  it('rejects data in another format', async () => {
    const { store, paths } = storeSegments(new Uint8Array(100_000).fill(1));

    await expect(assembleRecording(store, paths)).rejects.toThrow('Segment Audio/segment-0.aac is not ADTS');
  });
});

describe('when remuxing fails', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  it('joins the complete frames into one ADTS file', async () => {
    const { store, paths } = storeSegments(TRUNCATED_SEGMENT, SEGMENT);
    jest.spyOn(Output.prototype, 'finalize').mockRejectedValue(new Error('Muxer failure'));

    const recording = await assembleRecording(store, paths);

    expect(recording).toEqual({ path: 'recordings/segment-0-joined.aac', durationSec: expect.closeTo(31.872) });
    expect(store.files.get(recording.path)).toEqual(Uint8Array.from([...createAdtsBytes(15.872), ...SEGMENT]));
  });

  it('deletes the partial M4A file', async () => {
    const { store, paths } = storeSegments(SEGMENT);
    simulateFullDisk(store, /\.m4a$/);

    await assembleRecording(store, paths);

    expect(store.listFiles('recordings')).toEqual(['recordings/segment-0-joined.aac']);
  });

  it('leaves only the segments if joining fails too', async () => {
    const { store, paths } = storeSegments(SEGMENT);
    simulateFullDisk(store, /\.(m4a|aac)$/);

    await expect(assembleRecording(store, paths)).rejects.toThrow('ENOSPC');

    expect([...store.files.keys()]).toEqual(['Audio/segment-0.aac']);
  });
});
