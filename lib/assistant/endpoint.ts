import type { ProviderType } from "../../types/assistant";
import { AppError } from "../AppError";

const OCTET = String.raw`(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)`;

const LOCAL_HOST_PATTERNS = [
  new RegExp(String.raw`^(10|127)(\.${OCTET}){3}$`),
  // 100.64.0.0/10 is not routed on the internet, and mesh VPNs assign their addresses from it.
  new RegExp(
    String.raw`^(192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.${OCTET}){2}$`,
  ),
  /^\[(::1|f[cd][\da-f]{2}:[\da-f:]*)\]$/i,
  /^[a-z][\w-]*$/i,
  /^[\w.-]+\.(local|lan|home\.arpa)$/i,
];

/** The part of a pasted path that the adapter appends itself. */
const OPERATION_PATH_PATTERNS: Record<ProviderType, RegExp> = {
  openaiCompatible: /\/(chat\/completions|completions|responses|models)$/,
  ollama: /\/(api(\/(chat|generate|tags))?|v1(\/(chat\/completions|models))?)$/,
  gemini: /\/v1(alpha|beta)?(\/(models|openai)(\/.*)?)?$/,
};

export function isLocalHost(hostname: string): boolean {
  return LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}

function createEndpointError(
  reason: "endpointInvalid" | "endpointInsecure" | "endpointHasCredentials",
) {
  // The text is left out of the message because it can hold a key.
  return new AppError(`assistant.errors.${reason}`, `Refused endpoint: ${reason}`, {
    field: "endpoint",
  });
}

function parseUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw createEndpointError("endpointInvalid");
  }
}

/** Supplies the scheme, and Ollama's port, for an address that was typed without a scheme. */
function completeUrl(providerType: ProviderType, address: string): URL {
  if (address.includes("://")) return parseUrl(address);
  const url = parseUrl(`http://${address}`);
  if (!isLocalHost(url.hostname)) return parseUrl(`https://${address}`);
  if (providerType === "ollama" && !/:\d+(\/|$)/.test(address)) url.port = "11434";
  return url;
}

/**
 * Returns the base URL for an address as people paste it, without its query, which can hold a key.
 * Throws an `AppError` for an invalid address and for plain HTTP to a public host.
 */
export function normalizeEndpoint(providerType: ProviderType, text: string): string {
  const address = text
    .normalize("NFKC")
    .replaceAll("。", ".")
    .trim()
    .replace(/^["'<“]|["'>”]$/g, "");
  if (/\s|^https?(:\/?|\/\/)[^/]/i.test(address)) throw createEndpointError("endpointInvalid");

  const url = completeUrl(providerType, address);
  if (!["http:", "https:"].includes(url.protocol)) throw createEndpointError("endpointInvalid");
  if (url.username || url.password) throw createEndpointError("endpointHasCredentials");
  if (url.protocol === "http:" && !isLocalHost(url.hostname)) {
    throw createEndpointError("endpointInsecure");
  }

  const path = url.pathname.replace(/\/+$/, "").replace(OPERATION_PATH_PATTERNS[providerType], "");
  return url.origin + (path === "" && providerType === "openaiCompatible" ? "/v1" : path);
}

/** Returns null for an address that `normalizeEndpoint` refuses. */
export function findEndpointOrigin(providerType: ProviderType, text: string): string | null {
  try {
    return new URL(normalizeEndpoint(providerType, text)).origin;
  } catch {
    return null;
  }
}
