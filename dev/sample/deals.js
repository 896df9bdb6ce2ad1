export async function seedDeals() {}
