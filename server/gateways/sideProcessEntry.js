const loading = import(process.argv[2]);

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await (await loading)[name](...args) });
  } catch (error) {
    // An error crosses to the other process without its own fields.
    process.send(error.status ? { id, refusal: { code: error.code, params: error.params } } : { id, error });
  }
});
