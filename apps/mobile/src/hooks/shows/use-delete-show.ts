import { deleteShow } from '@/data/shows/show-repository';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';

export function useDeleteShow(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteShow);
}
