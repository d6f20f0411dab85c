import { dragFinger, getCenter, getRow } from "./actions";

/** Holds a finger on the task's card until the selection's toolbar appears. */
export async function longPressRow(page, title) {
  const row = getRow(page, title);
  await row.tap({ trial: true });
  const center = await getCenter(row);
  await dragFinger(page, center, center, {
    beforeRelease: () => page.getByRole("toolbar").waitFor(),
  });
}
