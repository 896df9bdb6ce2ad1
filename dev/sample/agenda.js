export async function seedAgenda() {}
