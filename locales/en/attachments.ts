import { MAX_ATTACHMENT_MEGABYTES } from "../../constants/noteLimits";

export const attachments = {
  attach: "Attach",
  limit: `Up to ${MAX_ATTACHMENT_MEGABYTES} MB each. A copy is kept on this phone.`,
  photo: "Photo",
  file: "File",
  share: "Open or share",
  removed: "Attachment removed",
  remoteImage: "Web images aren’t loaded",
  missingImage: "This image isn’t attached",
  errors: {
    tooLarge: "File too large",
    missing: "“{{fileName}}” is no longer on this phone. Remove it, then attach it again.",
    pickFailed: "Couldn’t read that file. Check the phone’s storage and try again.",
    shareFailed: "Couldn’t open the file. Check the phone’s storage and try again.",
  },
};
