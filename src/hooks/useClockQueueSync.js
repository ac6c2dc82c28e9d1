export default function useClockQueueSync() {}
