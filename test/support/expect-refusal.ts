export async function expectRefusal(request, code) {
  await expect(request).rejects.toMatchObject({ name: 'RefusalError', code });
}
