export async function seedEstimate() {}
