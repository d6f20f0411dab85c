/** Imitates a phone's font size setting, which the browser lacks, within each text's own limit. */
export async function scaleText(page, fontScale) {
  await page.evaluate((fontScale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (
        let fiber = element[fiberKey], depth = 0;
        fiber && depth < 5;
        fiber = fiber.return, depth++
      ) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = [
      ...document.querySelectorAll("#root [dir=auto], #root span, input, textarea"),
    ];
    for (const element of elements) element.fontScaleOverride?.cancel();
    if (fontScale === 1) return;

    const keyframes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      const scaleLength = (length) =>
        length.endsWith("px") ? `${parseFloat(length) * scale}px` : length;
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    elements.forEach((element, index) => {
      element.fontScaleOverride = element.animate(keyframes[index], { fill: "forwards" });
    });
  }, fontScale);
  await page.waitForTimeout(200);
}
