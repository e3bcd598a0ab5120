import type { Database } from '@/data/database/database';
import { detachRecording } from '@/data/shows/recording-repository';
import { deleteShow } from '@/data/shows/show-repository';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useServices } from '@/hooks/platform/use-services';

/** Deletes the file that `write` returns, after its commit, so that a failed write loses no audio. */
function useAudioDeletion(write: (database: Database, showId: string) => string | null): DatabaseMutation<string> {
  const { documentFiles } = useServices();
  return useDatabaseMutation((database, showId: string) => {
    const audioUri = write(database, showId);
    if (audioUri !== null) documentFiles.deleteFile(audioUri);
  });
}

export function useDeleteShow(): DatabaseMutation<string> {
  return useAudioDeletion(deleteShow);
}

export function useDeleteRecording(): DatabaseMutation<string> {
  return useAudioDeletion(detachRecording);
}
