import { createPlaybackController } from './playback-controller';
import { createFakeAudioPlayer, type FakeAudioPlayer } from '../../../../../dev/fakes/fake-audio-player';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';

function createPlayback() {
  const documentFiles = createMemoryFileStore('file:///documents/');
  documentFiles.files.set('show.m4a', new Uint8Array(1));
  const players: FakeAudioPlayer[] = [];
  function createAudioPlayer(options) {
    players.push(createFakeAudioPlayer(documentFiles, options));
    return players.at(-1);
  }
  const source = { audioUri: 'show.m4a', durationSec: 600, title: 'Laugh Cellar' };
  return { playback: createPlaybackController({ documentFiles, createAudioPlayer }, source), players, documentFiles };
}

it('creates no player before play', () => {
  const { playback, players } = createPlayback();

  playback.seekTo(30);

  expect(players).toEqual([]);
});

it.each([
  [5, -15, 0],
  [595, 15, 600],
])('clamps a seek from %d s by %d s to %d s', (positionSec, offsetSec, expected) => {
  const { playback, players } = createPlayback();
  playback.playFrom(positionSec);

  playback.seekBy(offsetSec);

  expect(players[0].positionSec).toBe(expected);
});

it('continues in a new player from the state of a released one', () => {
  const { playback, players } = createPlayback();
  playback.play();
  playback.setRate(2);
  players[0].emitStatus({ positionSec: 42 });
  playback.releasePlayer();

  playback.play();

  expect(players[1]).toMatchObject({ isPlaying: true, positionSec: 42, rate: 2 });
});

it('plays after the path of the document directory changes', () => {
  const { playback, players, documentFiles } = createPlayback();
  documentFiles.rootUri = 'file:///moved/';

  playback.play();

  expect(players[0]).toMatchObject({ isPlaying: true, options: { uri: 'file:///moved/show.m4a' } });
});

it('reports a pause from the lock screen', () => {
  const { playback, players } = createPlayback();
  playback.play();

  players[0].emitStatus({ isPlaying: false });

  expect(playback.state$.status.get()).toBe('paused');
});
