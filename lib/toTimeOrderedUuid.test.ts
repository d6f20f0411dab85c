import { toTimeOrderedUuid } from "./toTimeOrderedUuid";

test("replaces the first 48 bits and the version, and keeps the other random bits", () => {
  const uuid = toTimeOrderedUuid("ffffffff-ffff-4cc3-98c4-dc0c0c07398f", 0x017f22e279b0);

  expect(uuid).toBe("017f22e2-79b0-7cc3-98c4-dc0c0c07398f");
});
