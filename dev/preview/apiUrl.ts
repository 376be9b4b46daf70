/// <reference types="vite/client" />

export const API_URL: string =
  import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8080';
