export async function seedSharing() {}
