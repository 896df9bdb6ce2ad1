export async function seedProspecting() {}
