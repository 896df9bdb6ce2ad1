export async function seedImports() {}
