import { XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { COLORS } from "../../constants/design/tokens";

// Generates the native projects, offline and in a temporary copy, and reads what a build would use.

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules");
const CONFIG_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "constants",
  "modules",
  "plugins",
];
const ML_KIT_PACKAGE = "@react-native-ml-kit/text-recognition";
const USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "NSSpeechRecognitionUsageDescription",
];

let projectDirectory;
let manifest;

function runExpoCommand(commandName, ...commandArguments) {
  const commandPath = path.join(MODULES_DIRECTORY, "expo/bin", commandName);
  return execFileSync(process.execPath, [commandPath, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function runAutolinking(commandName, platform) {
  return JSON.parse(runExpoCommand("autolinking", commandName, "--platform", platform, "--json"));
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

async function readManifest(moduleDirectory) {
  const manifestPath = path.join(moduleDirectory, "src/main/AndroidManifest.xml");
  if (!existsSync(manifestPath)) return {};
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

function readLibraryManifests() {
  const expoProjects = runAutolinking("resolve", "android").modules.flatMap(
    ({ projects }) => projects,
  );
  const { dependencies } = runAutolinking("react-native-config", "android");
  const otherProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return Promise.all(
    [...expoProjects, ...otherProjects].map(({ sourceDir }) => readManifest(sourceDir)),
  );
}

function listNames(elements = []) {
  return elements.map((element) => element.$["android:name"]);
}

function listRemovedNames(elements) {
  return listNames(elements.filter((element) => element.$["tools:node"] === "remove"));
}

function findAttributes(elements, name) {
  return elements.find((element) => element.$["android:name"] === name).$;
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "daylace-native-"));
  for (const name of CONFIG_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, "node_modules"), "junction");
  const templatePath = path.join(MODULES_DIRECTORY, "expo/template.tgz");
  runExpoCommand("cli", "prebuild", "--no-install", "--template", templatePath);
  manifest = await readManifest(path.join(projectDirectory, "android/app"));
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("Android", () => {
  test("the app and its linked libraries request only the permissions in use", async () => {
    const manifests = [manifest, ...(await readLibraryManifests())];
    const removedNames = listRemovedNames(manifest["uses-permission"]);

    const names = manifests
      .flatMap((source) => listNames(source["uses-permission"]))
      .filter((name) => !removedNames.includes(name))
      .map((name) => name.replace("android.permission.", ""));

    expect([...new Set(names)].sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "USE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("SCHEDULE_EXACT_ALARM ends at API level 32", () => {
    expect(
      findAttributes(manifest["uses-permission"], "android.permission.SCHEDULE_EXACT_ALARM"),
    ).toMatchObject({ "android:maxSdkVersion": "32" });
  });

  test("backup is off, and the app's own extraction rules apply", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])(
    "%s excludes all app data",
    async (sectionName) => {
      const rules = await XML.parseXMLAsync(
        readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml"),
      );

      const [{ exclude }] = rules["data-extraction-rules"][sectionName];

      expect(exclude.map((element) => element.$.domain)).toEqual(
        expect.arrayContaining(["root", "file", "database", "sharedpref", "external"]),
      );
    },
  );

  test.each([
    "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
    "com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
    "com.google.android.gms.metadata.ModuleDependencies",
    "expo.modules.notifications.service.ExpoFirebaseMessagingService",
  ])("the service %s is removed", (serviceName) => {
    expect(listRemovedNames(manifest.application[0].service)).toContain(serviceName);
  });

  test("the barcode scanner is not built", () => {
    expect(readProjectFile("android/gradle.properties")).toContain(
      "expo.camera.barcode-scanner-enabled=false",
    );
    expect(runAutolinking("resolve", "android").configuration.buildFromSource).toContain(
      "expo-camera",
    );
  });

  test("the barcode scanner is not downloaded", () => {
    expect(listRemovedNames(manifest.application[0]["meta-data"])).toContain(
      "com.google.mlkit.vision.DEPENDENCIES",
    );
  });

  test("Firebase has no configuration to start with", () => {
    expect(readProjectFile("android/app/build.gradle")).not.toContain("google-services");
  });

  test("updates are off", () => {
    expect(
      findAttributes(manifest.application[0]["meta-data"], "expo.modules.updates.ENABLED"),
    ).toMatchObject({ "android:value": "false" });
  });

  test("an assistant endpoint can use HTTP", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("true");
  });

  test.each([
    ["values", COLORS.light.accent],
    ["values-night", COLORS.dark.accent],
  ])("native controls take their accent color from %s", (directoryName, expectedColor) => {
    expect(readProjectFile("android/app/src/main/res/values/styles.xml")).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
    expect(readProjectFile(`android/app/src/main/res/${directoryName}/colors.xml`)).toContain(
      `<color name="colorAccent">${expectedColor}</color>`,
    );
  });

  test("ML Kit is linked", () => {
    expect(Object.keys(runAutolinking("react-native-config", "android").dependencies)).toContain(
      ML_KIT_PACKAGE,
    );
  });
});

describe("iOS", () => {
  test("Info.plist explains only the permissions in use", () => {
    expect(
      readProjectFile("ios/Daylace/Info.plist")
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual(USAGE_KEYS);
  });

  test.each(USAGE_KEYS)("%s is in English and Chinese", (key) => {
    const readTexts = (locale) =>
      readProjectFile(`ios/Daylace/Supporting/${locale}.lproj/InfoPlist.strings`);

    expect(readTexts("en")).toMatch(new RegExp(`${key}"? = "Daylace [a-z]`));
    expect(readTexts("zh-Hans")).toMatch(new RegExp(`${key}"? = "Daylace \\p{Script=Han}`, "u"));
  });

  test("HTTP is limited to the local network", () => {
    const infoPlist = readProjectFile("ios/Daylace/Info.plist");

    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(infoPlist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  });

  test.each(["lan", "home.arpa"])("HTTP is allowed for names under .%s", (domain) => {
    expect(readProjectFile("ios/Daylace/Info.plist").replace(/\s/g, "")).toContain(
      `<key>${domain}</key><dict><key>NSIncludesSubdomains</key><true/>` +
        "<key>NSExceptionAllowsInsecureHTTPLoads</key><true/></dict>",
    );
  });

  test("the app has no entitlement, such as aps-environment", () => {
    expect(readProjectFile("ios/Daylace/Daylace.entitlements")).not.toContain("<key>");
  });

  test("updates are off", () => {
    expect(readProjectFile("ios/Daylace/Supporting/Expo.plist")).toMatch(
      /EXUpdatesEnabled<\/key>\s*<false/,
    );
  });

  test("ML Kit is not linked", () => {
    expect(Object.keys(runAutolinking("react-native-config", "ios").dependencies)).not.toContain(
      ML_KIT_PACKAGE,
    );
  });

  test.each(["StoragePrivacy", "OnDeviceRecognition"])(
    "the local module %s is linked",
    (podName) => {
      const pods = runAutolinking("resolve", "apple").modules.flatMap((module) => module.pods);

      expect(pods.map((pod) => pod.podName)).toContain(podName);
    },
  );
});
