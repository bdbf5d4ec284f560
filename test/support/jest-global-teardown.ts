export default async function tearDownEmulators() {
  await globalThis.stopEmulators();
}
