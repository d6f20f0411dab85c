import { groupConnectedIds } from "./integerIds";

test("connected ids follow the first of them, in their original order", () => {
  const pairs = [
    [5, 3],
    [1, 5],
  ];

  expect(groupConnectedIds([1, 2, 3, 4, 5], pairs)).toEqual([1, 3, 5, 2, 4]);
});

test("unconnected ids keep their order, whatever their values", () => {
  expect(groupConnectedIds([30, 4, 200], [])).toEqual([30, 4, 200]);
});

test.each([2, 9])("the connected id %i, which is not listed, is not added", (id) => {
  expect(groupConnectedIds([1, 3], [[1, id]])).toEqual([1, 3]);
});
