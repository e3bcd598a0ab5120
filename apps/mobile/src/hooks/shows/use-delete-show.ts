import type { Database } from '@/data/database/database';
import { deleteQueuedFiles } from '@/data/recordings/file-deletion';
import { detachRecording } from '@/data/shows/recording-repository';
import { deleteShow } from '@/data/shows/show-repository';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useServices } from '@/hooks/platform/use-services';

/** Deletes the audio file after `detachAudio` commits, so that a failed write loses no audio. */
function useAudioDeletion(detachAudio: (database: Database, showId: string) => void): DatabaseMutation<string> {
  const { documentFiles } = useServices();
  return useDatabaseMutation((database, showId: string) => {
    detachAudio(database, showId);
    deleteQueuedFiles(database, documentFiles);
  });
}

export function useDeleteShow(): DatabaseMutation<string> {
  return useAudioDeletion(deleteShow);
}

export function useDeleteRecording(): DatabaseMutation<string> {
  return useAudioDeletion(detachRecording);
}
