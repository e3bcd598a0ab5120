import { useValue } from '@legendapp/state/react';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { MeterReading } from '@/data/stage/level-meter';
import { getLowStorageMinutes } from '@/data/stage/recording-storage';
import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { useServices } from '@/hooks/platform/use-services';

import { usePerformanceController } from './use-performance-controller';

/** Re-renders its component at each sample, so call it in a leaf. */
export function useMeterReading(): MeterReading {
  return useValue(usePerformanceController().meterReading$);
}

export function useInputName(): string | null {
  return useValue(usePerformanceController().inputName$);
}

/** Returns the minutes that can still be recorded, or null unless free space is low. */
export function useLowStorageMinutes(): number | null {
  const { documentFiles } = useServices();
  const [minutes, setMinutes] = useState(() => getLowStorageMinutes(documentFiles));
  useAppStateChange(() => setMinutes(getLowStorageMinutes(documentFiles)));
  return minutes;
}

/** Whether a recording still has to be saved or discarded after a failed save. */
export function useHasUnsavedRecording(): boolean {
  return useValue(usePerformanceController().unsavedRecording$) !== null;
}

/** Saves the stopped recording on mount. */
export function useRecordingSave(): { progress: number; hasFailed: boolean; retrySave: () => void } {
  const { save, saveUnsavedRecording, unsavedRecording$, saveProgress$ } = usePerformanceController();
  const { mutate, isError } = useMutation({
    mutationFn: () => (unsavedRecording$.peek() ? saveUnsavedRecording() : save()),
    onError: (error) => console.warn('Saving the recording failed', error),
  });
  useEffect(() => mutate(), [mutate]);
  return { progress: useValue(saveProgress$), hasFailed: isError, retrySave: () => mutate() };
}
