export function createJobFunctions() {
  return {};
}
