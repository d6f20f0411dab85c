import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { CaptureBar } from "../../components/capture/CaptureBar";
import { FeedbackProvider } from "../../components/root/FeedbackProvider";
import { AccountContext } from "../../contexts/AccountContext";
import { DateProvider } from "../../contexts/DateContext";
import { PlatformContext } from "../../contexts/PlatformContext";
import { QueryProvider } from "../../contexts/QueryProvider";
import { STAND_IN_VIEWS } from "../../dev/standIns/views";
import { i18n } from "../../locales/i18n";
import { pressButton, pressControl } from "../support/screens";
import { createTestAccount } from "../support/services";

/** Photographs one line, and returns the size that the photo has at each `attachPhoto` call. */
async function scanOneLine() {
  const { context, standIns } = await createTestAccount();
  standIns.textRecognition.lines = ["Buy milk"];
  const attachedSizes = [];
  async function attachPhoto({ adapters }, _taskId, photo) {
    attachedSizes.push(await adapters.fileSystem.getFileSize(photo.uri));
  }

  jest.useFakeTimers();
  render(
    <PlatformContext value={{ adapters: context.adapters, views: STAND_IN_VIEWS }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <I18nextProvider i18n={i18n}>
          <DateProvider>
            <AccountContext value={{ serviceContext: context }}>
              <QueryProvider>
                <FeedbackProvider>
                  <CaptureBar defaults={{}} isHidden={false} attachPhoto={attachPhoto} />
                </FeedbackProvider>
              </QueryProvider>
            </AccountContext>
          </DateProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </PlatformContext>,
  );
  await pressButton("Scan text");
  await pressButton("Take photo");
  return attachedSizes;
}

test("hands over the photo before it is deleted", async () => {
  const attachedSizes = await scanOneLine();

  await pressControl("switch", "Attach the photo");
  await pressButton("Add 1 task");

  expect(attachedSizes).toEqual([expect.any(Number)]);
});

test("attaches no photo by default", async () => {
  const attachedSizes = await scanOneLine();

  await pressButton("Add 1 task");

  expect(screen.getByText("1 task added")).toBeOnTheScreen();
  expect(attachedSizes).toEqual([]);
});
