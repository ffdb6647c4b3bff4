/// <reference types="vite/client" />
import { createRoot, type Root } from 'react-dom/client';

export const SERVER_URL: string =
  import.meta.env.VITE_SERVER_URL ?? 'http://localhost:8080';

export function createPageRoot(): Root {
  return createRoot(document.getElementById('root') as HTMLElement);
}
