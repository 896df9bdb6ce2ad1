export async function seedPublishing() {}
