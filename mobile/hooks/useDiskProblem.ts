import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import type { DiskProblem } from '../services/disk';

export function useDiskProblem(): { problem: DiskProblem | null; dismiss: () => void } {
  const { disk } = useServices();
  return { problem: useStore(disk.problem), dismiss: () => disk.problem.setState(null) };
}
