export function createAuthFunctions() {
  return {};
}
