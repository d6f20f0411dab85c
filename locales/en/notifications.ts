export const notifications = {
  readyToStart: "Ready to start: {{title}}",
  channels: { ready: "Ready to start" },
};
