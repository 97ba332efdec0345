export const startActivityAsync = jest.fn(async () => {});
