// Each provider's wire format, written from its API reference and independent of the adapters.

const formatEvent = (value) => `data: ${JSON.stringify(value)}\n\n`;
const formatCrlfEvent = (value) => `data: ${JSON.stringify(value)}\r\n\r\n`;
const formatLine = (value) => `${JSON.stringify(value)}\n`;

const formatChoice = (delta, finishReason = null) =>
  formatEvent({
    object: "chat.completion.chunk",
    choices: [{ index: 0, delta, finish_reason: finishReason }],
  });
const formatCandidate = (part, finishReason) =>
  formatCrlfEvent({ candidates: [{ content: { role: "model", parts: [part] }, finishReason }] });
const formatMessage = (fields, doneReason) =>
  formatLine({
    model: "small",
    message: { role: "assistant", content: "", ...fields },
    done: Boolean(doneReason),
    done_reason: doneReason,
  });

const buildOpenaiError = (code, message) => ({ error: { message, type: "error", code } });
const buildGeminiError = (code, status, message, details) => ({
  error: { code, message, status, details },
});

export const PROMPT = {
  instructions: "Be brief",
  messages: [
    { role: "user", text: "你好" },
    { role: "assistant", text: "Hello" },
    { role: "user", text: "Report" },
  ],
};

const CHAT_MESSAGES = [
  { role: "system", content: "Be brief" },
  { role: "user", content: "你好" },
  { role: "assistant", content: "Hello" },
  { role: "user", content: "Report" },
];

export const PROVIDER_FORMATS = {
  openaiCompatible: {
    chatPath: "/v1/chat/completions",
    modelListPath: "/v1/models",
    keyHeader: { authorization: "Bearer test-key" },
    expectedBody: { model: "small", stream: true, messages: CHAT_MESSAGES },
    contentType: "text/event-stream",
    formatText: (content) => formatChoice({ content }),
    formatReasoning: (text) => formatChoice({ content: null, reasoning_content: text }),
    keepAlive: ": keep-alive\n\n" + formatChoice({ role: "assistant", content: "" }),
    ending: formatChoice({}, "stop") + "data: [DONE]\n\n",
    lengthEnding: formatChoice({}, "length") + "data: [DONE]\n\n",
    streamError: formatEvent(buildOpenaiError(null, "Overloaded")),
    modelList: { object: "list", data: [{ id: "large" }, { id: "small" }] },
    errors: [
      ["keyRejected", 401, buildOpenaiError("invalid_api_key", "Incorrect API key provided")],
      ["keyRejected", 403, buildOpenaiError(null, "Forbidden")],
      ["noCredit", 402, buildOpenaiError("invalid_request_error", "Insufficient Balance")],
      ["noCredit", 429, buildOpenaiError("insufficient_quota", "You exceeded your quota")],
      ["noCredit", 400, buildOpenaiError("Arrearage", "Access denied")],
      ["rateLimited", 429, buildOpenaiError("rate_limit_exceeded", "Rate limit reached")],
      ["modelMissing", 404, buildOpenaiError("model_not_found", "The model does not exist")],
      ["modelMissing", 400, buildOpenaiError("invalid_request_error", "Model Not Exist")],
      ["blocked", 400, buildOpenaiError("data_inspection_failed", "Inappropriate content")],
      ["refused", 422, buildOpenaiError("invalid_request_error", "Invalid parameter")],
      ["serverError", 503, buildOpenaiError(null, "Server overloaded")],
      ["wrongEndpoint", 200, { error: "Unexpected endpoint or method. (POST /chat/completions)" }],
    ],
  },
  ollama: {
    chatPath: "/api/chat",
    modelListPath: "/api/tags",
    keyHeader: { authorization: "Bearer test-key" },
    expectedBody: {
      model: "small",
      stream: true,
      think: false,
      options: { num_ctx: 8192 },
      messages: CHAT_MESSAGES,
    },
    contentType: "application/x-ndjson",
    formatText: (content) => formatMessage({ content }),
    formatReasoning: (thinking) => formatMessage({ thinking }),
    keepAlive: "\n",
    ending: formatMessage({}, "stop"),
    lengthEnding: formatMessage({}, "length"),
    streamError: formatLine({ error: "Overloaded" }),
    modelList: { models: [{ name: "large" }, { name: "small" }] },
    errors: [
      ["keyRejected", 401, { error: "unauthorized" }],
      ["modelMissing", 404, { error: "model 'small' not found" }],
      ["rateLimited", 429, { error: "too many requests" }],
      ["serverError", 500, { error: "model requires more system memory than is available" }],
    ],
  },
  gemini: {
    chatPath: "/v1beta/models/small:streamGenerateContent?alt=sse",
    modelListPath: "/v1beta/models?pageSize=1000",
    keyHeader: { "x-goog-api-key": "test-key" },
    expectedBody: {
      systemInstruction: { parts: [{ text: "Be brief" }] },
      contents: [
        { role: "user", parts: [{ text: "你好" }] },
        { role: "model", parts: [{ text: "Hello" }] },
        { role: "user", parts: [{ text: "Report" }] },
      ],
    },
    contentType: "text/event-stream",
    formatText: (text) => formatCandidate({ text }),
    formatReasoning: (text) => formatCandidate({ text, thought: true }),
    keepAlive: ": keep-alive\r\n\r\n",
    ending: formatCandidate({ text: "" }, "STOP"),
    lengthEnding: formatCandidate({ text: "" }, "MAX_TOKENS"),
    streamError: formatCrlfEvent(buildGeminiError(503, "UNAVAILABLE", "Overloaded")),
    modelList: {
      models: [
        { name: "models/large", supportedGenerationMethods: ["generateContent"] },
        { name: "models/embedding", supportedGenerationMethods: ["embedContent"] },
        { name: "models/small", supportedGenerationMethods: ["generateContent"] },
      ],
    },
    errors: [
      [
        "keyRejected",
        400,
        buildGeminiError(400, "INVALID_ARGUMENT", "API key not valid", [
          { reason: "API_KEY_INVALID" },
        ]),
      ],
      ["keyRejected", 403, buildGeminiError(403, "PERMISSION_DENIED", "Permission denied")],
      ["refused", 400, buildGeminiError(400, "FAILED_PRECONDITION", "Location is not supported")],
      ["modelMissing", 404, buildGeminiError(404, "NOT_FOUND", "models/small is not found")],
      ["rateLimited", 429, buildGeminiError(429, "RESOURCE_EXHAUSTED", "Quota exceeded")],
    ],
  },
};

export const BLOCKED_STREAMS = [
  ["openaiCompatible", "content_filter", formatChoice({}, "content_filter")],
  ["gemini", "finishReason", formatCrlfEvent({ candidates: [{ finishReason: "SAFETY" }] })],
  ["gemini", "promptFeedback", formatCrlfEvent({ promptFeedback: { blockReason: "SAFETY" } })],
];
