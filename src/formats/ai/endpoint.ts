import { accepted, declined, type Reading } from '../../domain/problems';
import { cleanText } from '../../domain/text';

/** Picking one only fills in its address. */
export const PROVIDERS = [
  { id: 'openai', name: 'OpenAI', baseUrl: 'https://api.openai.com/v1' },
  { id: 'anthropic', name: 'Anthropic', baseUrl: 'https://api.anthropic.com/v1' },
  { id: 'gemini', name: 'Google Gemini', baseUrl: 'https://generativelanguage.googleapis.com/v1beta/openai' },
  { id: 'openrouter', name: 'OpenRouter', baseUrl: 'https://openrouter.ai/api/v1' },
  { id: 'groq', name: 'Groq', baseUrl: 'https://api.groq.com/openai/v1' },
  { id: 'mistral', name: 'Mistral', baseUrl: 'https://api.mistral.ai/v1' },
  { id: 'deepseek', name: 'DeepSeek', baseUrl: 'https://api.deepseek.com' },
  { id: 'ollama', name: 'Ollama', baseUrl: 'http://localhost:11434/v1' },
  { id: 'lmstudio', name: 'LM Studio', baseUrl: 'http://localhost:1234/v1' },
  { id: 'llamacpp', name: 'llama.cpp', baseUrl: 'http://localhost:8080/v1' },
] as const;

/** The provider with that id, if it is a program that runs on the user's own computer. */
export function ownServer(providerId: string): { name: string; port: string } | undefined {
  const provider = PROVIDERS.find(({ id }) => id === providerId);
  const port = provider?.baseUrl.match(/localhost:(\d+)/)?.[1];
  return provider && port ? { name: provider.name, port } : undefined;
}

export const CHAT_PATH = '/chat/completions';

export interface Endpoint {
  baseUrl: string;
  /** Scheme, host and port: what an API key is bound to. */
  origin: string;
  host: string;
  /** It names the device that the app runs on. */
  isLoopback: boolean;
}

/** The key as the keychain holds it, with the only origin that may receive it. */
export interface BoundKey {
  origin: string;
  key: string;
}

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;

export function readEndpoint(typed: string): Reading<Endpoint> {
  const text = typed.trim();
  if (!text) return declined('ai.urlMissing');
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return declined('ai.urlInvalid');
  }
  // A secret inside the address would be saved with the settings, and so in backups.
  if (url.username || url.password || url.search || url.hash || text.length > 500) return declined('ai.urlInvalid');
  const isLoopback = LOOPBACK.test(url.hostname);
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLoopback)) return declined('ai.urlNotHttps');
  // Normalised, because a redirect drops the key and then looks like a rejected one.
  const path = url.pathname.replace(/\/+/g, '/').replace(/(\/chat\/completions)?\/?$/, '');
  return accepted({ baseUrl: url.origin + path, origin: url.origin, host: url.host, isLoopback });
}

export function readModelName(typed: string): Reading<string> {
  const name = cleanText(typed);
  if (!name) return declined('ai.modelMissing');
  return name.length > 200 ? declined('input.tooLong', { limit: 200 }) : accepted(name);
}

/** Empty keeps the stored key. The length leaves room for the origin within the keychain's 2,048 bytes. */
export function readApiKey(typed: string): Reading<string> {
  const key = typed.trim().replace(/^Bearer\s+/i, '');
  return /^[!#-[\]-~]{0,1500}$/.test(key) ? accepted(key) : declined('ai.keyInvalid');
}
